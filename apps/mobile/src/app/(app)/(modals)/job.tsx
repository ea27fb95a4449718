export { JobFormScreen as default } from '../../../features/jobs/form/job-form-screen';
