import { registerRootComponent } from 'expo';
import { App } from 'App';
import { createServices } from 'services';

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
