// Metro resolves a required image to a numeric asset id.
module.exports = 1;
