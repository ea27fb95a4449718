// On a phone, a hidden screen keeps its layout.
export { Fragment as ListVisibility } from 'react';
