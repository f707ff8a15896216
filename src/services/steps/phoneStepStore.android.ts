export { healthConnectStore as phoneStepStore } from './healthConnectStore';
