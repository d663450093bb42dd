/**
 * The armor diagram on a grid of DIAGRAM_WIDTH × DIAGRAM_HEIGHT points. A plate has its name above it and its condition below it.
 * `corners` are the chamfers, clockwise from the top left.
 */
export const DIAGRAM_WIDTH = 366;
export const DIAGRAM_HEIGHT = 392;
export const LABEL_HEIGHT = 16;

const REAR_TOP = 336;
const REAR_HEIGHT = 56;

function mirrorPlate(plate, name) {
    const [topLeft, topRight, bottomRight, bottomLeft] = plate.corners;
    return {...plate, name, x: DIAGRAM_WIDTH - plate.x - plate.width, corners: [topRight, topLeft, bottomLeft, bottomRight]};
}

const LEFT_TORSO = {name: 'L Torso', x: 68, y: 74, width: 68, height: 102, corners: [16, 3, 3, 10]};
const LEFT_REAR = {name: 'L Torso', x: 68, y: REAR_TOP, width: 68, height: REAR_HEIGHT, corners: [3, 3, 3, 10]};
const LEFT_ARM = {name: 'L Arm', x: 0, y: 88, width: 64, height: 118, corners: [18, 3, 8, 8]};
const LEFT_LEG = {name: 'L Leg', x: 76, y: 212, width: 74, height: 102, corners: [9, 9, 3, 3]};
const TRIPOD_LEFT_LEG = {...LEFT_LEG, x: 66};
const FRONT_LEFT_LEG = {name: 'L Front leg', x: 0, y: 112, width: 64, height: 172, corners: [22, 3, 3, 3]};

const BODY = {
    HD: {name: 'Head', x: 150, y: 16, width: 66, height: 54, corners: [12, 12, 6, 6]},
    LT: LEFT_TORSO,
    CT: {name: 'Center', x: 140, y: 86, width: 86, height: 108, corners: [5, 5, 14, 14]},
    RT: mirrorPlate(LEFT_TORSO, 'R Torso'),
};
const ARMS = {LA: LEFT_ARM, RA: mirrorPlate(LEFT_ARM, 'R Arm')};
const REAR = {
    LTR: LEFT_REAR,
    CTR: {name: 'Center', x: 140, y: REAR_TOP, width: 86, height: REAR_HEIGHT, corners: [3, 3, 3, 3]},
    RTR: mirrorPlate(LEFT_REAR, 'R Torso'),
};

export const REAR_LABEL = {x: 0, y: REAR_TOP, width: 64, height: REAR_HEIGHT};
export const NOTES_AREA = {x: 0, y: 0, width: 144, height: 56};

/** By configuration, then by face, in reading order. */
export const DIAGRAM_LAYOUTS = {
    biped: {...BODY, ...ARMS, LL: LEFT_LEG, RL: mirrorPlate(LEFT_LEG, 'R Leg'), ...REAR},
    quad: {
        ...BODY,
        LA: FRONT_LEFT_LEG,
        RA: mirrorPlate(FRONT_LEFT_LEG, 'R Front leg'),
        LL: {...LEFT_LEG, name: 'L Rear leg'},
        RL: mirrorPlate(LEFT_LEG, 'R Rear leg'),
        ...REAR,
    },
    tripod: {
        ...BODY,
        ...ARMS,
        LL: TRIPOD_LEFT_LEG,
        CL: {name: 'C Leg', x: 146, y: 226, width: 74, height: 90, corners: [9, 9, 3, 3]},
        RL: mirrorPlate(TRIPOD_LEFT_LEG, 'R Leg'),
        ...REAR,
    },
};
