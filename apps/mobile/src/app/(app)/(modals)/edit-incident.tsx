export { EditIncidentScreen as default } from '../../../features/incidents/edit-incident-screen';
