export { ChecklistScreen } from '../../features/checklist/checklist-screen';
