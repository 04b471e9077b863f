import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import path from 'node:path';
import {
  ANDROID_APP,
  IOS_APP,
  listFiles,
  readText,
  type Problems,
} from './tools';

const LANGUAGES: Record<string, string> = {
  '.kt': 'kotlin',
  '.swift': 'swift',
};

registerDynamicLanguage({ kotlin, swift });

function faultsIn(node: SgNode): SgNode[] {
  // The parser makes up an empty token where one is missing.
  const isFault =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node] : node.children().flatMap(faultsIn);
}

export function checkSyntax(root: string): Problems {
  return [...listFiles(root, IOS_APP), ...listFiles(root, ANDROID_APP)].flatMap(
    file => {
      const language = LANGUAGES[path.extname(file)];
      if (!language) return [];
      return faultsIn(parse(language, readText(root, file)).root()).map(
        fault => `${file}:${fault.range().start.line + 1} has a syntax error.`,
      );
    },
  );
}
