// Approximates SwiftUI's layout in HTML. Inter stands in for the system font.
import type { CSSProperties, ReactElement } from 'react';

import { findColor, findModifier, type SwiftUiNode } from './swiftUiNode';

type Props = { node: SwiftUiNode };

const ALIGNMENTS: Record<string, string> = {
  leading: 'flex-start',
  trailing: 'flex-end',
  firstTextBaseline: 'baseline',
};
const SYMBOLS: Record<string, string> = { 'arrow.right': '→', 'arrow.left': '←', simcard: '▣' };
const GAUGE_DIAMETER = 58;

/** A stack fills an axis along which it, or a stack inside it, has a spacer or a bar. */
function fillsAxis(node: SwiftUiNode, stackType: string): boolean {
  if (node.type === 'ProgressView') return stackType === 'HStackView';
  return node.children.some(
    (child) =>
      (node.type === stackType && child.type === 'SpacerView') || fillsAxis(child, stackType),
  );
}

function Stack({ node }: Props): ReactElement {
  const frame = findModifier(node, 'frame');
  const alignment = ALIGNMENTS[node.alignment ?? frame?.alignment ?? ''] ?? 'center';
  const style: CSSProperties = {
    width: frame?.width ?? (fillsAxis(node, 'HStackView') ? '100%' : undefined),
    height: frame?.height ?? (fillsAxis(node, 'VStackView') ? '100%' : undefined),
    flexShrink: frame?.width === undefined && node.type === 'VStackView' ? 1 : 0,
    gap: Math.max(0, node.spacing ?? 0),
    ...(node.type === 'ZStackView'
      ? { placeItems: `center ${alignment}` }
      : { alignItems: alignment }),
  };
  return (
    <div className={node.type} style={style}>
      {node.children.map((child, index) => (
        <SwiftUiView key={index} node={child} />
      ))}
    </div>
  );
}

function Gauge({ node }: Props): ReactElement {
  const diameter = GAUGE_DIAMETER * (findModifier(node, 'scaleEffect')?.x ?? 1);
  const circle = { cx: 50, cy: 50, r: 45, pathLength: 1, stroke: findColor(node, 'tint') };
  return (
    <svg width={diameter} height={diameter} viewBox="0 0 100 100" fill="none" strokeWidth={10}>
      <circle {...circle} opacity={0.2} />
      {node.value !== 0 && (
        <circle
          {...circle}
          strokeDasharray={`${node.value} 1`}
          strokeLinecap="round"
          transform="rotate(-90 50 50)"
        />
      )}
    </svg>
  );
}

function Bar({ node }: Props): ReactElement {
  const scale = `${findModifier(node, 'scaleEffect')?.x} 1`;
  return (
    <div className="bar" style={{ height: findModifier(node, 'frame')?.height, scale }}>
      <div style={{ width: `${(node.value ?? 0) * 100}%`, background: findColor(node, 'tint') }} />
    </div>
  );
}

function Text({ node }: Props): ReactElement {
  const font = findModifier(node, 'font');
  const lineLimit = findModifier(node, 'lineLimit')?.limit ?? 1;
  const style: CSSProperties = {
    fontFamily: font?.weight === 'bold' ? 'Inter_700Bold' : 'Inter_400Regular',
    fontSize: font?.size,

    flexShrink: findModifier(node, 'layoutPriority')?.priority === 1 ? 0 : 1,
    letterSpacing: '-0.03em',
    color: findColor(node, 'foregroundStyle'),
    textAlign:
      findModifier(node, 'multilineTextAlignment')?.alignment === 'trailing' ? 'right' : 'left',
    WebkitLineClamp: lineLimit,
  };
  return (
    <div dir="auto" className={lineLimit === 1 ? 'line' : 'lines'} style={style}>
      {node.text ?? SYMBOLS[node.systemName ?? '']}
    </div>
  );
}

export default function SwiftUiView({ node }: Props): ReactElement {
  switch (node.type) {
    case 'HStackView':
    case 'VStackView':
    case 'ZStackView':
      return <Stack node={node} />;
    case 'SpacerView':
      return <div style={{ flex: 1 }} />;
    case 'GaugeView':
      return <Gauge node={node} />;
    case 'ProgressView':
      return <Bar node={node} />;
    case 'TextView':
      return <Text node={node} />;
    case 'ImageView':
      if (node.uiImage === undefined) return <Text node={node} />;
      return <img alt="" src={node.uiImage} width={findModifier(node, 'frame')?.width} />;
    default:
      throw new Error(`The gallery cannot draw node type ${node.type}`);
  }
}
