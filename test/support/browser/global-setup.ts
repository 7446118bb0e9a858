import { startWebApp } from '../../../dev/automation/web-app';

export default async function setUpWebApp() {
  const webApp = await startWebApp();
  // Workers inherit the environment.
  process.env.TEST_APP_URL = webApp.url;
  return webApp.close;
}
