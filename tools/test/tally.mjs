/**
 * Counts the tests in Vitest's JSON report. A skipped test counts as failed, and so does a file that
 * failed outside its tests, so that nothing goes unchecked in silence.
 *
 * @param {{ testResults: { status: string, assertionResults: { status: string }[] }[] }} report
 * @returns {{ passed: number, failed: number }}
 */
export function tally({ testResults }) {
  let passed = 0;
  let failed = 0;
  for (const { status, assertionResults } of testResults) {
    const notPassed = assertionResults.filter((test) => test.status !== 'passed').length;
    passed += assertionResults.length - notPassed;
    failed += notPassed || (status === 'passed' ? 0 : 1);
  }
  return { passed, failed };
}
