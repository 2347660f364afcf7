const release = require('../next.config');

// Every address is the one page, as `npm start` arranges for the static build.
module.exports = {
  ...release,
  output: undefined,
  rewrites: async () => ({fallback: [{source: '/:path*', destination: '/'}]}),
};
