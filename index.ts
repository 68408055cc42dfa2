import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/native';

registerApp(createNativeServices());
