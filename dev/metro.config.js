module.exports = require('../scripts/browserMetroConfig')(__dirname);
