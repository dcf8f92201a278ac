// pdf.js gives a page's text without saying which layer it is on. This puts the layer in the tag
// of the marked content around it, as JSON.
import { override, type Dict, type Evaluator, type Internals, type Stream } from './internals';
import { LAYER_TAG } from './messages';

export function markLayersInText(internals: Internals): void {
  const { EvaluatorPreprocessor, Name, OPS, PartialEvaluator } = internals;
  const tagsOfList = new WeakMap<Dict, Map<string, string>>();
  const tagsOfStream = new WeakMap<Stream, Map<string, string>>();

  const tagOf = async (evaluator: Evaluator, layer: Dict): Promise<string> =>
    LAYER_TAG + JSON.stringify(await evaluator.parseMarkedContentProps(layer));

  async function tagsByName(evaluator: Evaluator, list: Dict): Promise<Map<string, string>> {
    const tags = new Map<string, string>();
    for (const name of list.getKeys()) {
      const layer = list.get(name);
      if (layer instanceof internals.Dict) tags.set(name, await tagOf(evaluator, layer));
    }
    tagsOfList.set(list, tags);
    return tags;
  }

  override(
    PartialEvaluator.prototype,
    'getTextContent',
    (original) =>
      async function (content) {
        const { stream, resources, sink } = content;
        const [list, layer] = [resources?.get('Properties'), stream.dict?.get('OC')];
        if (list instanceof internals.Dict)
          tagsOfStream.set(stream, tagsOfList.get(list) ?? (await tagsByName(this, list)));
        if (!(layer instanceof internals.Dict)) return original.call(this, content);
        // A whole form is on the layer.
        const mark = (item: object): void => sink?.enqueue({ items: [item], styles: {} }, 1);
        mark({ type: 'beginMarkedContentProps', tag: await tagOf(this, layer) });
        return original.call(this, content).finally(() => mark({ type: 'endMarkedContent' }));
      },
  );

  override(
    EvaluatorPreprocessor.prototype,
    'read',
    (original) =>
      function (operation) {
        const hasRead = original.call(this, operation);
        if (hasRead && operation.fn === OPS.beginMarkedContentProps) {
          const [kind, name] = operation.args;
          const tag =
            name instanceof Name && tagsOfStream.get(this.parser.lexer.stream)?.get(name.name);
          if (tag && kind instanceof Name && kind.name === 'OC') operation.args[0] = Name.get(tag);
        }
        return hasRead;
      },
  );
}
