import { deviceServices } from '@/deviceServices';
import { parseApiUrl } from '@/lib/apiUrl';
import { registerApp } from '@/registerApp';

registerApp({ ...deviceServices, apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) });
