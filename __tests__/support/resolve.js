/** Lets Jest find packages that export only ES modules. */
module.exports = (name, options) => {
  try {
    return options.defaultResolver(name, options);
  } catch {
    return options.defaultResolver(name, { ...options, conditions: ['node', 'import', 'default'] });
  }
};
