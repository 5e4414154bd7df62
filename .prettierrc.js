module.exports = {
  printWidth: 80,
  singleQuote: true,
  trailingComma: 'all',
};
