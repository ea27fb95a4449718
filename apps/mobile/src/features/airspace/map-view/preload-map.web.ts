export { preloadWebMap as preloadMap } from './create-web-map';
