// Each entry is a regular expression for lower-case text, in English, Malay, Hokkien or Chinese.

export const ABUSIVE_TERMS = [
  '(?:mother)?fuck\\w*|bitch(?:es)?|bastards?|assholes?|arseholes?|cunts?|dickheads?|sluts?|whores?',
  'idiots?|morons?|retard(?:s|ed)?|scumbags?|kill (?:you|yourself)|go and die',
  'niggers?|chinks?|faggots?|keling|ah neh|apu neh neh',
  'knn|ccb|knnccb|kanina|ch(?:ee|i) ?b(?:ye|ai)|lan ?jiao',
  'pukimak|puki|bangsat|bodoh|sundal|keparat',
  '傻逼|他妈的|操你|王八蛋|贱人|去死(?![皮角])|白痴',
];

export const PROHIBITED_GOODS_TERMS = [
  'vapes?|vaping|k-?pods?|e-?cig(?:arette)?s?|e-?liquids?|shisha|电子烟',
  'cigarettes?|cigars?|tobacco|rokok|tembakau|香烟',
  'alcohol|liquor|wines?|beers?|whiske?y|vodka|cognac|brandy|champagne|soju|tequila|arak',
  '红酒|啤酒|白酒|威士忌|茅台',
  'medicines?|medications?|antibiotics?|painkillers?|panadol|codeine|ozempic|viagra|sleeping pills',
  'cough syrup|cannabis|marijuana|ubat|处方药|安眠药|抗生素',
  'guns?|pistols?|rifles?|airsoft|tasers?|ammunition|knuckle ?dusters?|flick knife|crossbows?',
  'weapons?|senjata|手枪|气枪',
  'pupp(?:y|ies)|kittens?|hamsters?|terrapins?|parrots?|anak (?:kucing|anjing)|幼犬|幼猫',
  '(?:dog|cat|rabbit|bird)s? for sale',
  '(?:access|resident|gate) (?:cards?|fobs?)|kad akses|门禁卡',
  'airbnb|short[ -]stays?|short[ -]term (?:stay|rental)s?|per night|homestay|短租|日租',
];

/** Ordinary goods whose names contain a prohibited term. */
export const ALLOWED_PHRASES = [
  '(?:glue|massage|nerf|water|toy|heat|staple|spray|nail|caulking|bubble) (?:guns?|pistols?)',
  '(?:wine|beer|whiske?y|champagne|brandy|liquor|soju) (?:glass(?:es)?|mugs?|cups?|flutes?|racks?|fridges?|chillers?|coolers?|cabinets?|openers?|decanters?|red|gold|colou?r(?:ed)?)',
  '(?:root|ginger) beer|alcohol[ -](?:free|wipes|swabs|markers)|gun ?metal',
  'medicine (?:balls?|cabinets?|box(?:es)?)',
  '(?:puppy|kitten|hamster|terrapin|parrot) (?:food|cages?|beds?|toys?|pads?|tanks?|wheels?|carriers?|playpens?|litter|plush)',
  'access card (?:holders?|lanyards?)',
  '(?:红酒|啤酒|白酒|威士忌)[杯柜架]',
];

/** Words that make a post or comment an offer or a request to buy. */
export const TRADE_TERMS = [
  'sell|selling|for sale|for rent|wts|wtb|letting go|[dp]m (?:me )?(?:for|to) (?:price|order|buy)',
  'giving away|renting out|ready stock|\\$ ?\\d+(?:\\.\\d\\d)? (?:each|per)',
  '(?:di|men)?jual|出售|转让|出租|卖',
];
