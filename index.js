import {startApp} from './app/startApp';
import {createPhoneDevice} from './device/phone/device';

startApp(createPhoneDevice());
