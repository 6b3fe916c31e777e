export { ProjectListScreen as default } from '../../../features/projects/project-list-screen';
