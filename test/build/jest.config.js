module.exports = { rootDir: '../..', roots: ['<rootDir>/test/build'] };
