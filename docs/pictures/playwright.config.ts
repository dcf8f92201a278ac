import tests from '../../playwright.config';

const pictures = { ...tests, testDir: '.', testMatch: 'take.ts', outputDir: '../../test-results' };

export default pictures;
