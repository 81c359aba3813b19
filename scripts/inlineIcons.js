/** A Babel plugin. Metro would bundle all 7,000 icons of @mdi/js, so each import becomes its one path. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const icons = require('@mdi/js');
      const declarations = path.node.specifiers.map(({ local, imported }) => {
        if (!icons[imported.name]) throw path.buildCodeFrameError(`No icon is called ${imported.name}`);
        return types.variableDeclarator(local, types.stringLiteral(icons[imported.name]));
      });
      for (const { local } of path.node.specifiers) path.scope.removeBinding(local.name);
      const [declaration] = path.replaceWith(types.variableDeclaration('const', declarations));
      path.scope.registerDeclaration(declaration);
    },
  },
});
