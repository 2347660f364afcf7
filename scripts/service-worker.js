// Has the browser keep the whole built site, so that it works with no network.
const {generateSW} = require('workbox-build');

generateSW({
  globDirectory: 'out',
  globPatterns: ['**/*'],
  swDest: 'out/service-worker.js',
  maximumFileSizeToCacheInBytes: 20e6,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  // Online, a page comes from the server, so a new release shows at once.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({request}) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: {precacheFallback: {fallbackURL: '/index.html'}},
    },
  ],
});
