const FAULTS_OF_THE_SCAN = /^(roomFinding\.|elementFinding\.|rooms\.scannedAlready)/;

/** False where the same scan would only be refused again. */
export const isWorthRetrying = ({ failure }) => !failure || !FAULTS_OF_THE_SCAN.test(failure.key);
