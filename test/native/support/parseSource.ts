import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** Returns the nodes of `source` that match the ast-grep `rule`. */
export function findNodes(language, source, rule) {
  return parse(language, source).root().findAll({ rule });
}

/** Returns the line numbers of syntax errors. The parser represents a missing token as an empty leaf. */
export function findSyntaxErrors(language, source) {
  return collectErrorLines(parse(language, source).root());
}

function collectErrorLines(node) {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node.range().start.line + 1]
    : node.children().flatMap(collectErrorLines);
}
