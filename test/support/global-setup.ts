import { shareBuildFolder } from './web-build';

export default function setup() {
  shareBuildFolder();
}
