import { createRoot } from 'react-dom/client';
import App from '../../App';
import type { AppConfig } from '../../src/config/appConfig';
import './app.css';
import { CameraView } from './standIns/CameraView';
import { DateTimePicker } from './standIns/DateTimePicker';
import { createBrowserDevices } from './standIns/devices';
import { PdfPreview } from './standIns/PdfPreview';

const config: AppConfig = {
  apiUrl: '/api',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
const views = { CameraView, DateTimePicker, PdfPreview };
const { devices, controls } = createBrowserDevices();
window.sayslipDev = controls;

createRoot(document.getElementById('root')!).render(
  <App devices={devices} views={views} config={config} />,
);
