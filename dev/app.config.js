const { version } = require('../package.json');

module.exports = {
  name: 'Au Clic',
  slug: 'au-clic-preview',
  version,
  platforms: ['web'],
  web: { output: 'single' },
};
