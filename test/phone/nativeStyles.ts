import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {cssToReactNativeRuntimeOptions} from 'nativewind/dist/metro/common';
import {Platform} from 'react-native';
import {cssToReactNativeRuntime} from 'react-native-css-interop/dist/css-to-rn';
// Under Jest, NativeWind leaves className unhandled until this module is imported.
import 'react-native-css-interop/dist/runtime/components';
import ts from 'typescript';

export type Stylesheet = ReturnType<typeof cssToReactNativeRuntime>;

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Compiles global.css for the current platform, as metro.config.js does. */
export function compileStylesheet(): Stylesheet {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    {cwd: PROJECT_ROOT, env: {...process.env, NATIVEWIND_OS: Platform.OS}, stdio: 'pipe'},
  );
  return cssToReactNativeRuntime(css, {...cssToReactNativeRuntimeOptions, inlineRem: 16});
}

function listStringLiterals(node: ts.Node): ts.LiteralLikeNode[] {
  return ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)
    ? [node]
    : node.getChildren().flatMap(listStringLiterals);
}

function isInClassNameProp(node: ts.Node): boolean {
  // A string in a comparison or in another function's arguments is not a class list.
  const owner = ts.findAncestor(
    node,
    ancestor =>
      ts.isJsxAttribute(ancestor) ||
      ts.isCallExpression(ancestor) ||
      (ts.isBinaryExpression(ancestor) && /[=!]==/.test(ancestor.operatorToken.getText())),
  );
  return /^(className=|clsx\()/.test(owner?.getText() ?? '');
}

/**
 * Lists the class names in src/: the words of each string that is in a className prop, or that
 * holds a hyphenated class of `stylesheet`.
 */
export function listClassNames(stylesheet: Stylesheet): string[] {
  const sourceDirectory = path.join(PROJECT_ROOT, 'src');
  const classNames = readdirSync(sourceDirectory, {recursive: true, encoding: 'utf8'})
    .filter(fileName => /(?<!\.test|\.generated)\.tsx?$/.test(fileName))
    .flatMap(fileName => {
      const source = readFileSync(path.join(sourceDirectory, fileName), 'utf8');
      return listStringLiterals(
        ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true),
      );
    })
    .flatMap(literal => {
      const words = literal.text.split(/\s+/).filter(Boolean);
      const hasClass = words.some(word => word.includes('-') && stylesheet.rules?.[word]);
      return hasClass || isInClassNameProp(literal) ? words : [];
    });
  return [...new Set(classNames)];
}
