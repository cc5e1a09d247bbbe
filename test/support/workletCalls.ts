import ts from 'typescript';

const WORKLET_HOOK_PATTERN =
  /^use(DerivedValue|Animated\w+|FrameCallback)$|^with(Timing|Spring|Decay)$|^scheduleOnUI$/;
const GESTURE_CALLBACK_PATTERN = /^Gesture\.[^]*\.on[A-Z]\w*$/;
/** Built-ins, JSI objects and libraries whose functions exist on the UI runtime. */
const UI_RUNTIME_FILE_PATTERN =
  /typescript\/lib\/lib\.es|react-native-(reanimated|worklets)\/|react-native-skia\/.*\/skia\/types\//;

function hasWorkletDirective(node) {
  return node?.body?.statements?.[0]?.expression?.text === 'worklet';
}

/** The Babel plugin also makes worklets of inline gesture callbacks and Reanimated callbacks. */
function isWorklet(node) {
  if (!ts.isFunctionLike(node)) return false;
  if (hasWorkletDirective(node)) return true;
  const callee = ts.isCallExpression(node.parent) ? node.parent.expression.getText() : '';
  return (
    WORKLET_HOOK_PATTERN.test(callee) ||
    (GESTURE_CALLBACK_PATTERN.test(callee) && !callee.includes('runOnJS(true)'))
  );
}

function listDescendants(node, descendants = []) {
  ts.forEachChild(node, (child) => {
    descendants.push(child);
    listDescendants(child, descendants);
  });
  return descendants;
}

function isCallableFrom(worklet, declaration) {
  const sourceFile = declaration.getSourceFile();
  if (UI_RUNTIME_FILE_PATTERN.test(sourceFile.fileName)) return true;
  if (ts.findAncestor(declaration, (node) => node === worklet)) return true;
  // Worklets are not hoisted: one defined below its caller is captured as undefined.
  const isDefinedLater = sourceFile === worklet.getSourceFile() && declaration.pos > worklet.pos;
  return hasWorkletDirective(declaration) && !isDefinedLater;
}

/** The function that a call invokes, and the functions that it hands to that one. */
function listInvokedExpressions(call) {
  return call.expression.getText() === 'scheduleOnRN' ? [] : [call.expression, ...call.arguments];
}

export function findPlainCallsInWorklets(program: ts.Program) {
  const checker = program.getTypeChecker();
  const nodes = program
    .getRootFileNames()
    .flatMap((fileName) => listDescendants(program.getSourceFile(fileName)));
  const worklets = nodes.filter(isWorklet);

  function isPlainFunction(worklet, expression) {
    const signatures = checker
      .getTypeAtLocation(expression)
      .getNonNullableType()
      .getCallSignatures();
    return signatures.some(
      ({ declaration }) => declaration && !isCallableFrom(worklet, declaration),
    );
  }

  const problems = worklets.flatMap((worklet) => {
    const plainFunctions = listDescendants(worklet)
      .filter(ts.isCallExpression)
      .flatMap(listInvokedExpressions)
      .filter((expression) => isPlainFunction(worklet, expression));
    const capturedDefaults = worklet.parameters.filter(
      ({ initializer }) => initializer && ts.isIdentifier(initializer),
    );
    return [...plainFunctions, ...capturedDefaults].map(
      (node) => `${node.getSourceFile().fileName}: ${node.getText()}`,
    );
  });
  return { problems, workletCount: worklets.length };
}
