import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/native';
import { registerWidgetTask } from '@/widgets/registerWidgetTask';

const services = createNativeServices();

registerApp(services);
registerWidgetTask(services);
