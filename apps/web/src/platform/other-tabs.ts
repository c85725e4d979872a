import type { TabChannel } from '@aforesaid/mobile';

const channel = new BroadcastChannel('session');

export const otherTabs: TabChannel = {
  announce: () => channel.postMessage(null),
  listen: listener => channel.addEventListener('message', () => listener()),
};
