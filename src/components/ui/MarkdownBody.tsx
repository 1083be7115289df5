import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { openWebPage } from '../../services/openWebPage';
import { MAX_FONT_SCALE } from '../../theme';
import { isWebUrl } from '../../utils/isWebUrl';
import { MarkdownImage } from './MarkdownImage';
import { useBodyMarkdownStyles, useReaderMarkdownStyles } from './markdownStyles';

// The `code` rule would turn indented lines of plain text into code blocks.
const parser = MarkdownIt({ linkify: true }).disable('code');

/** A link with any other scheme renders as plain text. */
function isWebLink(node: ASTNode): boolean {
  return (node.type === 'link' || node.type === 'blocklink') && isWebUrl(node.attributes.href);
}

function getLinkProps(node: ASTNode): { role?: 'link'; onPress?: () => void } {
  return isWebLink(node) ? { role: 'link', onPress: () => openWebPage(node.attributes.href) } : {};
}

const renderHeading: RenderFunction = (node, children, _ancestors, styles) => {
  const { marginTop, marginBottom } = styles[node.type];
  return (
    <View
      key={node.key}
      accessible
      role="heading"
      style={{ marginTop: node.index === 0 ? 0 : marginTop, marginBottom }}
    >
      {children}
    </View>
  );
};

const rules: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  // A hard break already splits the paragraph's text into stacked blocks.
  hardbreak: () => null,
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <Text
        aria-hidden={list.type === 'bullet_list'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.listMarker}
      >
        {list.type === 'bullet_list' ? '•' : `${Number(list.attributes.start ?? 1) + node.index}.`}
      </Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
  text: (node, _children, ancestors, styles, inheritedStyle) => (
    <Text
      key={node.key}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[inheritedStyle, ancestors.some(isWebLink) && styles.webLink]}
    >
      {node.content}
    </Text>
  ),
  link: (node, children) => (
    <Text key={node.key} {...getLinkProps(node)}>
      {children}
    </Text>
  ),
  blocklink: (node, children) => (
    <Pressable key={node.key} {...getLinkProps(node)}>
      {children}
    </Pressable>
  ),
  image: (node) => (
    <MarkdownImage key={node.key} url={node.attributes.src} description={node.attributes.alt} />
  ),
};

interface MarkdownBodyProps {
  /** Markdown, or plain text, which keeps its line breaks. */
  source: string;
  /** `reader` is the larger type scale for articles. */
  variant?: 'body' | 'reader';
}

export function MarkdownBody({ source, variant = 'body' }: MarkdownBodyProps): ReactElement {
  const styles = { body: useBodyMarkdownStyles(), reader: useReaderMarkdownStyles() };

  return (
    <Markdown markdownit={parser} rules={rules} mergeStyle={false} style={styles[variant]}>
      {source}
    </Markdown>
  );
}
