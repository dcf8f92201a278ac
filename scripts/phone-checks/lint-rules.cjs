// ESLint rules for what works in a browser, and so in its tests, but fails on a phone.
const ts = require('typescript');

const { MISSING_MEMBERS } = require('./missing-built-ins.cjs');

function rule(visitorsFor) {
  const create = (context) => {
    const { program, getSymbolAtLocation, getTypeAtLocation } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();
    return visitorsFor({
      program,
      sourceCode: context.sourceCode,
      report: (node, message) => context.report({ node, message }),
      typesOf: (node) => [getTypeAtLocation(node)].flatMap((type) => type.types ?? type),
      declarationOf(node) {
        const symbol = getSymbolAtLocation(node);
        const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
        return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.declarations?.[0];
      },
    });
  };
  return { create };
}

const MISSING = new Set(Object.values(MISSING_MEMBERS).flat());

const builtIns = rule(({ program, report, declarationOf }) => ({
  'MemberExpression[computed=false]'({ property }) {
    const declaration = declarationOf(property);
    if (!declaration || !program.isSourceFileDefaultLibrary(declaration.getSourceFile())) return;
    const owner = declaration.parent.name?.text;
    const isReason = owner === 'AbortSignal' && property.name === 'reason';
    if (MISSING.has(property.name) || owner === 'IteratorObject' || isReason) {
      report(property, `A phone's JavaScript may lack \`${property.name}\`.`);
    }
  },
}));

const textInText = rule(({ report, typesOf }) => {
  const { StringLike, NumberLike, Object: ObjectType } = ts.TypeFlags;
  const mayBe = (node, flags) => typesOf(node).some((type) => type.flags & flags);
  function mayShowText(node) {
    if (node.type === 'ConditionalExpression')
      return [node.consequent, node.alternate].some(mayShowText);
    // React skips an empty string, but shows a zero.
    if (node.operator === '&&') return mayBe(node.left, NumberLike) || mayShowText(node.right);
    return mayBe(node, StringLike | NumberLike) && !mayBe(node, ObjectType);
  }
  return {
    'JSXElement > :matches(JSXText, JSXExpressionContainer)'(child) {
      if (child.parent.openingElement.name.name?.endsWith('Text')) return;
      if (child.expression?.type === 'JSXEmptyExpression') return;
      if (child.expression ? mayShowText(child.expression) : child.value.trim()) {
        report(child, 'A phone shows text only inside <Text>.');
      }
    },
  };
});

const TAKES_WORKLETS = /^use(AnimatedStyle|AnimatedProps|AnimatedReaction|DerivedValue)$/;

const workletCalls = rule(({ sourceCode, report, declarationOf }) => {
  function runsOnUiThread({ type, body, parent }) {
    if (!type.includes('Function')) return false;
    if (body.body?.[0]?.directive === 'worklet') return true;
    const taker = parent.type === 'CallExpression' ? sourceCode.getText(parent.callee) : '';
    return TAKES_WORKLETS.test(taker) || (/^Gesture\./.test(taker) && !taker.includes('runOnJS'));
  }
  return {
    'CallExpression > Identifier.callee'(callee) {
      const worklet = sourceCode.getAncestors(callee).find(runsOnUiThread);
      const declaration = worklet && declarationOf(callee);
      if (!declaration || declaration.getSourceFile().fileName.includes('/node_modules/')) return;
      const isHere = declaration.getSourceFile().text === sourceCode.text;
      if (isHere && declaration.pos >= worklet.range[0] && declaration.end <= worklet.range[1])
        return;
      const first = (declaration.initializer ?? declaration).body?.statements?.[0];
      if (first?.expression?.text !== 'worklet') {
        report(callee, "This runs on the UI thread: mark it 'worklet', or use scheduleOnRN.");
      } else if (isHere && declaration.pos >= worklet.range[1]) {
        report(callee, 'Worklets are not hoisted: declare this one above its caller.');
      }
    },
  };
});

/** `.`, `[^]`, `[\s\S]` or `(.|\n)`, and then `*?`, `+?` or `{1,}?`. */
const LAZY_OVER_ANY = /(?:(?<!\\)\.(?:\|\\[nrs])*|\[\^\]|\[\\([sdw])\\\1\])\)?(?:[*+]|\{\d+,\})\?/i;

const noLazyAny = rule(({ report }) => ({
  // Strings too, since a pattern is often put together from them.
  'Literal, TemplateElement'(node) {
    if (LAZY_OVER_ANY.test(node.regex?.pattern ?? node.value?.cooked ?? node.value)) {
      report(
        node,
        'On Hermes a lazy quantifier over any character scans to the end of the input at each match. Use a class that stops, such as [^)]*, or indexOf.',
      );
    }
  },
}));

exports.rules = {
  'built-ins': builtIns,
  'no-lazy-any': noLazyAny,
  'text-in-text': textInText,
  'worklet-calls': workletCalls,
};
