import { App, type Services } from '@aforesaid/mobile';
import { createRoot } from 'react-dom/client';

export function renderApp(services: Services): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root element.');
  createRoot(root).render(<App {...services} />);
}
