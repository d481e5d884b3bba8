import * as v from 'valibot';

const optionalNumber = v.optional(v.number());
const optionalString = v.optional(v.string());
const ShapeStyleSchema = v.object({ color: v.string() });

const ModifierSchema = v.object({
  $type: v.string(),
  width: optionalNumber,
  height: optionalNumber,
  size: optionalNumber,
  limit: optionalNumber,
  priority: optionalNumber,
  x: optionalNumber,
  weight: optionalString,
  alignment: optionalString,
  url: optionalString,
  label: optionalString,
  style: v.optional(v.union([v.string(), ShapeStyleSchema])),
  tint: v.optional(ShapeStyleSchema),
});
type Modifier = v.InferOutput<typeof ModifierSchema>;

const PropsSchema = v.object({
  text: optionalString,
  value: optionalNumber,
  spacing: optionalNumber,
  alignment: optionalString,
  uiImage: optionalString,
  systemName: optionalString,
  modifiers: v.optional(v.array(ModifierSchema), []),
  children: v.optional(v.unknown(), []),
});

/** The fields of the runtime's output that the gallery and the tests read. */
export type SwiftUiNode = Omit<v.InferOutput<typeof PropsSchema>, 'children'> & {
  type: string;
  children: SwiftUiNode[];
};

function convertNode(input: unknown): SwiftUiNode {
  const { type, props } = v.parse(v.object({ type: v.string(), props: PropsSchema }), input);
  // The runtime leaves `null` for each slot that a component does not fill.
  const children = [props.children].flat().filter((child) => child !== null);
  return { ...props, type, children: children.map(convertNode) };
}

export function parseSwiftUiNode(json: unknown): SwiftUiNode {
  return convertNode(v.parse(v.pipe(v.string(), v.parseJson()), json));
}

export function findModifier(node: SwiftUiNode, type: string): Modifier | undefined {
  return node.modifiers.find((modifier) => modifier.$type === type);
}

export function findColor(node: SwiftUiNode, modifierType: string): string | undefined {
  const modifier = findModifier(node, modifierType);
  const style = modifier?.tint ?? modifier?.style;
  return typeof style === 'object' ? style.color : undefined;
}
