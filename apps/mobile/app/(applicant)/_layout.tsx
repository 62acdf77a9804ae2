export { ApplicantLayout as default } from '../../src/features/navigation/applicant-layout';
