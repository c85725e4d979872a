export * from './actions';
export * from './conversations';
export * from './locators';
export * from './page-state';
