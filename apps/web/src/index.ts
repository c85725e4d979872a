export { browserPlatform } from './platform/browser-platform';
export { renderApp } from './render-app';
