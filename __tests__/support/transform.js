const { transformSync } = require('esbuild');

/** Types are stripped and ES modules become CommonJS, which is all that Jest needs on Node. */
module.exports = {
  process(code, sourcefile) {
    const isTypeScript = sourcefile.endsWith('.ts');
    if (!isTypeScript && !/^(import|export)\b|await import\(/m.test(code)) return { code };
    return transformSync(code, {
      sourcefile,
      loader: isTypeScript ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: isTypeScript && 'inline',
      supported: { 'dynamic-import': false },
    });
  },
};
