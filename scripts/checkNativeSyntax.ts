import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';

registerDynamicLanguage({ kotlin, swift });

/** Tree-sitter marks unexpected text as an ERROR node, and a missing token as an empty leaf. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR') return [node];
  const { start, end } = node.range();
  if (start.index === end.index) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function checkFile(filePath: string): string[] {
  const language = filePath.endsWith('.swift') ? 'swift' : 'kotlin';
  const rootNode = parse(language, readFileSync(filePath, 'utf8')).root();
  return findSyntaxErrors(rootNode).map((node) => {
    const { line, column } = node.range().start;
    const problem = node.text()
      ? `unexpected ${node.text().split('\n')[0]}`
      : `missing ${node.kind()}`;
    return `${filePath}:${line + 1}:${column + 1}: ${problem}`;
  });
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) throw new Error('Usage: checkNativeSyntax.ts FILE.swift|FILE.kt...');

const errorMessages = filePaths.flatMap(checkFile);
for (const message of errorMessages) console.error(message);
console.log(`Parsed ${filePaths.length} Swift and Kotlin files: ${errorMessages.length} errors`);
process.exitCode = errorMessages.length > 0 ? 1 : 0;
