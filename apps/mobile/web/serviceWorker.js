// Bundled by scripts/lib/webBuild.js, which supplies BUILD_FILES.
// Only those files are ever cached: every other request, the API's included, goes to the network untouched.
/* global BUILD_FILES */
import { precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { keepSharedFiles } from '../src/services/installation/sharedFiles';

precacheAndRoute(BUILD_FILES, { ignoreURLParametersMatching: [/^screen$/] });

registerRoute(
  '/share',
  async ({ request }) => {
    const files = (await request.formData()).getAll('files');
    await keepSharedFiles(files.filter((file) => file instanceof File));
    return Response.redirect('/', 303);
  },
  'POST',
);

// A new build waits until the page asks for it, so that a running one never loses its own files.
addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') void self.skipWaiting();
});

addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
