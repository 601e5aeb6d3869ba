module.exports = require('../createAppConfig')(['ios', 'android']);
