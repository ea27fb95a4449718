export { InteractiveMap } from './interactive-map';
