import { asList, fenced, IMAGE_PLACEHOLDER, paragraphs, titled, type Fields } from '../core';
import { canvasText } from './canvas';
import { codeText, contentText, imageText, isImage, rawText } from './content';

/** They fetch pages and files for the model. What it used of them is listed after the answer. */
const LOOK_UP_TOOL = /^(browser|web|myfiles_browser|file_search|computer)(\.|$)/;
/** Their prompt comes again with the picture. */
const IMAGE_TOOL = /^(dalle|image_gen|t2uay3k)(\.|$)/;

export function toolCallText(tool: string, content: Fields): string {
  if (LOOK_UP_TOOL.test(tool) || IMAGE_TOOL.test(tool)) return '';
  if (tool.startsWith('canmore.')) return canvasText(rawText(content));
  if (tool.startsWith('python')) return codeText(content, 'python');
  if (tool === 'bio') return titled('Saved to memory', rawText(content));
  return titled(tool, codeText(content));
}

/** The interpreter prints `<<ImageDisplayed>>` where it showed a plot. */
function formatCodeOutput(output: string): string {
  const [firstBlock = '', ...laterBlocks] = output
    .split('<<ImageDisplayed>>')
    .map(text => fenced(text));
  return paragraphs([firstBlock, ...laterBlocks.flatMap(block => [IMAGE_PLACEHOLDER, block])]);
}

export function formatToolOutput(tool: string, content: Fields): string {
  const type = content.content_type;
  if (type === 'execution_output' || type === 'citable_code_output') {
    return formatCodeOutput(rawText(content));
  }
  // A tool's plain text is addressed to the model: receipts, instructions and files' contents.
  if (type === 'text' || LOOK_UP_TOOL.test(tool)) return '';
  if (type !== 'multimodal_text') return contentText(content);
  return paragraphs(asList(content.parts).filter(isImage).map(imageText));
}
