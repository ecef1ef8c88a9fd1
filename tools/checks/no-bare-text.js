const { TypeFlags } = require('typescript');

/** Text components, and the HTML of the editor's web view. */
const HOLDS_TEXT = /^[a-z]|Text$|Span$/;

const members = (type) => (type.isUnion() ? type.types : [type]);

// React skips an empty string, which is all that `name && <View />` can leave. It draws a zero.
const isText = (type) =>
  (type.flags & (TypeFlags.StringLike | TypeFlags.NumberLike)) !== 0 && type.value !== '';

// A `ReactNode` may be anything, so its type proves nothing.
const isReactNode = (type) => members(type).some(({ symbol }) => symbol?.name === 'Iterable');

/** An ESLint rule. A browser draws a string or a number that is outside `<Text>`, and a phone does not. */
module.exports = {
  meta: { messages: { bare: 'A phone draws a string or a number only inside <Text>.' } },
  create({ sourceCode, report }) {
    const { program, esTreeNodeToTSNodeMap, getTypeAtLocation } = sourceCode.parserServices;
    const checker = program.getTypeChecker();

    function asksForText(opening) {
      const props = checker.getContextualType(esTreeNodeToTSNodeMap.get(opening).attributes);
      const children = props?.getProperty('children');
      return children !== undefined && !isReactNode(checker.getTypeOfSymbol(children));
    }

    function mayBeText(child) {
      if (child.type === 'JSXText') return !/^\s*\n\s*$/.test(child.value);
      if (child.type === 'JSXFragment') return child.children.some(mayBeText);
      if (child.type !== 'JSXExpressionContainer') return false;
      const { operator, left, right } = child.expression;
      const isOptionalPart = operator === '&&' && isReactNode(getTypeAtLocation(left));
      const type = getTypeAtLocation(isOptionalPart ? right : child.expression);
      return !isReactNode(type) && members(type).some(isText);
    }

    return {
      JSXElement({ openingElement, children }) {
        if (HOLDS_TEXT.test(sourceCode.getText(openingElement.name))) return;
        const node = children.find(mayBeText);
        if (node && !asksForText(openingElement)) report({ node, messageId: 'bare' });
      },
    };
  },
};
