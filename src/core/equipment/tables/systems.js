import {defineEquipment} from '../defineEntries';

const ROLL_AGAIN_ITEMS = defineEquipment({isRollAgain: true}, [
    {id: 'anti-penetrative-ablation', name: 'Anti-Penetrative Ablation', aliases: ['Ablation Armor']},
    {id: 'ballistic-reinforced', name: 'Ballistic-Reinforced', aliases: ['Ballistic-Reinforced Armor']},
    {id: 'clan-case', name: 'CASE', caseType: 'case'},
    {id: 'is-case', name: 'CASE', caseType: 'case', ownsBareName: true},
    {id: 'case-ii', name: 'CASE II', caseType: 'caseII'},
    {id: 'endo-steel', name: 'Endo Steel'},
    {id: 'endo-steel-prototype', name: 'Endo Steel Prototype'},
    {id: 'endo-composite', name: 'Endo-Composite'},
    {id: 'ferro-fibrous', name: 'Ferro-Fibrous', aliases: ['Ferro-Fibrous Armor']},
    {id: 'ferro-fibrous-prototype', name: 'Ferro-Fibrous Prototype'},
    {id: 'ferro-lamellor', name: 'Ferro-Lamellor'},
    {id: 'heat-dissipating', name: 'Heat-Dissipating', aliases: ['Heat-Dissipating Armor']},
    {id: 'heavy-ferro-fibrous', name: 'Heavy Ferro-Fibrous', aliases: ['Heavy Ferro-Fibrous Armor']},
    {id: 'impact-resistant', name: 'Impact-Resistant', aliases: ['Impact-Resistant Armor']},
    {id: 'industrial-triple-strength-myomer', name: 'Industrial Triple Strength Myomer', myomerType: 'industrialTripleStrength', aliases: ['Industrial TSM']},
    {id: 'light-ferro-fibrous', name: 'Light Ferro-Fibrous', aliases: ['Light Ferro-Fibrous Armor']},
    {id: 'reactive', name: 'Reactive', aliases: ['Reactive Armor']},
    {id: 'reflective', name: 'Reflective', aliases: ['Reflective Armor']},
    {id: 'reinforced', name: 'Reinforced'},
    {id: 'roll-again', name: 'Roll Again'},
    {id: 'standard-armor', name: 'Standard Armor'},
    {id: 'stealth', name: 'Stealth', aliases: ['Stealth Armor']},
    {id: 'triple-strength-myomer', name: 'Triple Strength Myomer', myomerType: 'tripleStrength', aliases: ['TSM']},
]);

const ACTUATORS = defineEquipment({kind: 'actuator'}, [
    {id: 'foot-actuator', name: 'Foot Actuator', actuatorType: 'foot'},
    {id: 'hand-actuator', name: 'Hand Actuator', role: 'hand'},
    {id: 'hip', name: 'Hip', actuatorType: 'hip', aliases: ['Hip Actuator']},
    {id: 'lower-arm-actuator', name: 'Lower Arm Actuator', role: 'lowerArm'},
    {id: 'lower-leg-actuator', name: 'Lower Leg Actuator', actuatorType: 'lowerLeg'},
    {id: 'shoulder', name: 'Shoulder', role: 'shoulder', aliases: ['Shoulder Actuator']},
    {id: 'upper-arm-actuator', name: 'Upper Arm Actuator', role: 'upperArm'},
    {id: 'upper-leg-actuator', name: 'Upper Leg Actuator', actuatorType: 'upperLeg'},
]);

const HEAT_SINKS = defineEquipment({kind: 'heatsink'}, [
    {id: '2-compact-heat-sinks', name: '2 Compact Heat Sinks', sinkCount: 2, dissipation: 2, aliases: ['2 Compact Heat Sink']},
    {id: 'compact-heat-sink', name: 'Compact Heat Sink', sinkCount: 1, dissipation: 1, aliases: ['1 Compact Heat Sink']},
    {id: 'clan-double-heat-sink', name: 'Double Heat Sink', slotCount: 2, sinkCount: 1, dissipation: 2},
    {id: 'is-double-heat-sink', name: 'Double Heat Sink', slotCount: 3, sinkCount: 1, dissipation: 2},
    {id: 'double-heat-sink-prototype', name: 'Double Heat Sink Prototype', slotCount: 3, sinkCount: 1, dissipation: 2},
    {id: 'heat-sink', name: 'Heat Sink', sinkCount: 1, dissipation: 1, aliases: ['Single Heat Sink']},
    {id: 'laser-heat-sink', name: 'Laser Heat Sink', slotCount: 2, sinkCount: 1, dissipation: 2},
]);

const JUMP_JETS = defineEquipment({kind: 'jumpjet'}, [
    {id: 'improved-jump-jet', name: 'Improved Jump Jet', slotCount: 2, role: 'improvedJumpJet'},
    {id: 'jump-jet', name: 'Jump Jet'},
    {id: 'primitive-prototype-jump-jet', name: 'Primitive Prototype Jump Jet', aliases: ['PrototypeJumpJet']},
    {id: 'prototype-improved-jump-jet', name: 'Prototype Improved Jump Jet', role: 'prototypeImprovedJumpJet', isExplosive: true, explosionDamage: 10},
]);

const CORE_SYSTEMS = defineEquipment({}, [
    {id: 'avionics', name: 'Avionics'},
    {id: 'cockpit', name: 'Cockpit', grouping: 'unit', role: 'cockpit'},
    {id: 'command-console', name: 'Command Console', grouping: 'location'},
    {id: 'command-console-sensors', name: 'Command Console Sensors', grouping: 'location', aliases: ['CC Sensors']},
    {id: 'conversion-gear', name: 'Conversion Gear'},
    {id: 'dual-cockpit', name: 'Dual Cockpit', grouping: 'location'},
    {id: 'engine', name: 'Engine', grouping: 'unit', kind: 'engine', aliases: ['Fusion Engine', 'XL Engine', 'XXL Engine', 'Light Engine', 'Compact Engine']},
    {id: 'gyro', name: 'Gyro', grouping: 'unit', kind: 'gyro', aliases: ['XL Gyro', 'Compact Gyro', 'Heavy Duty Gyro']},
    {id: 'interface-cockpit', name: 'Interface Cockpit', grouping: 'location', role: 'cockpit', aliases: ['Interface']},
    {id: 'landing-gear', name: 'Landing Gear'},
    {id: 'life-support', name: 'Life Support', grouping: 'unit', role: 'lifeSupport'},
    {id: 'robotic-cockpit', name: 'Robotic Cockpit', grouping: 'location', role: 'cockpit'},
    {id: 'sensors', name: 'Sensors', grouping: 'unit', role: 'sensors'},
]);

export const SYSTEMS = [...ROLL_AGAIN_ITEMS, ...ACTUATORS, ...HEAT_SINKS, ...JUMP_JETS, ...CORE_SYSTEMS];
