/**
 * Migration N is the element at index N − 1, a list of single SQL statements. `PRAGMA user_version` holds the last one applied.
 * A released migration never changes; append another.
 */

const UNIT_REFERENCE = 'unitId TEXT NOT NULL REFERENCES Unit (id) ON DELETE CASCADE';

const INITIAL_SCHEMA = [
    `CREATE TABLE Unit (
        id TEXT NOT NULL PRIMARY KEY,
        chassis TEXT NOT NULL,
        model TEXT NOT NULL,
        clanName TEXT NOT NULL,
        nickname TEXT NOT NULL,
        copyNumber INTEGER NOT NULL CHECK (copyNumber >= 1),
        tons INTEGER NOT NULL CHECK (tons BETWEEN 20 AND 100 AND tons % 5 = 0),
        techBase TEXT NOT NULL,
        configuration TEXT NOT NULL CHECK (configuration IN ('biped', 'quad', 'tripod')),
        engineType TEXT NOT NULL,
        gyroType TEXT NOT NULL,
        cockpitType TEXT NOT NULL,
        myomerType TEXT NOT NULL,
        walkBase INTEGER NOT NULL CHECK (walkBase >= 0),
        jumpBase INTEGER NOT NULL CHECK (jumpBase >= 0),
        heatSinkCount INTEGER NOT NULL CHECK (heatSinkCount >= 0),
        heatSinkType TEXT NOT NULL CHECK (heatSinkType IN ('single', 'double')),
        heat INTEGER NOT NULL CHECK (heat BETWEEN 0 AND 30),
        turn INTEGER NOT NULL CHECK (turn >= 1),
        phase INTEGER NOT NULL CHECK (phase >= 1),
        movementMode TEXT NOT NULL CHECK (movementMode IN ('stationary', 'walk', 'run', 'jump')),
        jumpDistance INTEGER NOT NULL CHECK (jumpDistance >= 0),
        extraHeat INTEGER NOT NULL CHECK (extraHeat >= 0),
        isProne INTEGER NOT NULL,
        isShutDown INTEGER NOT NULL,
        targetDistance INTEGER CHECK (targetDistance >= 1),
        targetHexesMoved INTEGER NOT NULL CHECK (targetHexesMoved >= 0),
        isTargetJumping INTEGER NOT NULL,
        targetModifier INTEGER NOT NULL,
        sourceFileName TEXT NOT NULL,
        importedAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL,
        sortOrder INTEGER NOT NULL
    ) STRICT`,
    // Apart from Unit, so that a tap does not rewrite the text of the file.
    `CREATE TABLE UnitSource (
        ${UNIT_REFERENCE} PRIMARY KEY,
        sourceText TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE Pilot (
        ${UNIT_REFERENCE} PRIMARY KEY,
        name TEXT NOT NULL,
        piloting INTEGER NOT NULL CHECK (piloting BETWEEN 0 AND 8),
        gunnery INTEGER NOT NULL CHECK (gunnery BETWEEN 0 AND 8),
        hits INTEGER NOT NULL CHECK (hits BETWEEN 0 AND 6),
        isUnconscious INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE Location (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        code TEXT NOT NULL CHECK (code IN ('HD', 'CT', 'LT', 'RT', 'LA', 'RA', 'LL', 'RL', 'CL', 'CTR', 'LTR', 'RTR')),
        armorMax INTEGER NOT NULL,
        armorLeft INTEGER NOT NULL CHECK (armorLeft BETWEEN 0 AND armorMax),
        structureMax INTEGER NOT NULL,
        structureLeft INTEGER NOT NULL CHECK (structureLeft BETWEEN 0 AND structureMax),
        armorType TEXT NOT NULL,
        structureType TEXT NOT NULL,
        caseType TEXT NOT NULL CHECK (caseType IN ('none', 'case', 'caseII')),
        destroyed INTEGER NOT NULL CHECK (destroyed = (structureMax > 0 AND structureLeft = 0)),
        PRIMARY KEY (unitId, id)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE Component (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        catalogId TEXT,
        kind TEXT NOT NULL CHECK (kind IN ('weapon', 'ammo', 'heatsink', 'actuator', 'jumpjet', 'engine', 'gyro', 'other')),
        name TEXT NOT NULL,
        locationCode TEXT NOT NULL,
        actuatorType TEXT CHECK (actuatorType IN ('hip', 'upperLeg', 'lowerLeg', 'foot')),
        isRearMounted INTEGER NOT NULL,
        size INTEGER,
        sortOrder INTEGER NOT NULL,
        destroyed INTEGER NOT NULL,
        PRIMARY KEY (unitId, id),
        FOREIGN KEY (unitId, locationCode) REFERENCES Location (unitId, id) ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE Slot (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        locationCode TEXT NOT NULL,
        "index" INTEGER NOT NULL CHECK ("index" BETWEEN 0 AND 11),
        label TEXT NOT NULL,
        componentId TEXT,
        destroyed INTEGER NOT NULL CHECK (NOT destroyed OR componentId IS NOT NULL),
        PRIMARY KEY (unitId, id),
        FOREIGN KEY (unitId, componentId) REFERENCES Component (unitId, id) ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE WeaponState (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        declared INTEGER NOT NULL,
        isShotPending INTEGER NOT NULL,
        isMissed INTEGER NOT NULL,
        wasFiredLastTurn INTEGER NOT NULL,
        condition TEXT NOT NULL CHECK (condition IN ('ready', 'jammed', 'spent')),
        shotCount INTEGER NOT NULL CHECK (shotCount >= 1),
        ammoBinId TEXT,
        PRIMARY KEY (unitId, id),
        FOREIGN KEY (unitId, id) REFERENCES Component (unitId, id) ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE AmmoState (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        timesUsed INTEGER NOT NULL CHECK (timesUsed >= 0),
        isEmpty INTEGER NOT NULL,
        PRIMARY KEY (unitId, id),
        FOREIGN KEY (unitId, id) REFERENCES Component (unitId, id) ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE DamageEvent (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        hitId INTEGER NOT NULL,
        locationId TEXT NOT NULL,
        layer TEXT NOT NULL CHECK (layer IN ('armor', 'structure')),
        amount INTEGER NOT NULL CHECK (amount >= 1),
        cause TEXT NOT NULL CHECK (cause IN ('hit', 'explosion', 'blownOff')),
        phase INTEGER NOT NULL,
        createdAt TEXT NOT NULL,
        PRIMARY KEY (unitId, id),
        FOREIGN KEY (unitId, locationId) REFERENCES Location (unitId, id) ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE DueRoll (
        ${UNIT_REFERENCE},
        id TEXT NOT NULL,
        kind TEXT NOT NULL,
        reason TEXT NOT NULL,
        value INTEGER NOT NULL,
        locationCode TEXT,
        hitId INTEGER,
        sortOrder INTEGER NOT NULL,
        PRIMARY KEY (unitId, id)
    ) STRICT, WITHOUT ROWID`,
    // undoChanges is a JSON array of RowChange. A migration that renames a column has to rewrite it too.
    `CREATE TABLE Action (
        ${UNIT_REFERENCE},
        id INTEGER NOT NULL,
        turn INTEGER NOT NULL,
        description TEXT NOT NULL,
        undoChanges TEXT NOT NULL,
        createdAt TEXT NOT NULL,
        PRIMARY KEY (unitId, id)
    ) STRICT`,
    `CREATE TABLE Setting (
        key TEXT NOT NULL PRIMARY KEY,
        value TEXT NOT NULL
    ) STRICT, WITHOUT ROWID`,
];

export const MIGRATIONS = [INITIAL_SCHEMA];
