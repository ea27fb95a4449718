export { NotFoundScreen as default } from '../ui/layout/not-found-screen';
