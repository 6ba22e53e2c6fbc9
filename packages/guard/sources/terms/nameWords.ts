/** A set from words separated by white space. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Folded, like every list here. */
export const PARTICLES = wordSet(`
    van von vom der den de del della delle degli di da das do dos du des la las le les lo los el al bin binti bint
    ibn ben bat abu ter ten te zu zum zur af av y e i op het ap mac mc st san`);

export const TITLES = wordSet(`
    mr mrs ms miss mx dr doctor prof professor sir dame lord lady rev fr nurse judge officer captain capt sgt
    herr herrn frau mme mlle monsieur madame maitre sr sra srta dra senor senora dona signor signora`);

export const SUFFIXES = wordSet('jr sr ii iii iv md phd esq rn dds');

/** Words that are part of some names, but far more often aren't a name at all. */
export const ORDINARY_NAME_WORDS = wordSet(`
    a about after all am an and any are as at be been but by can could did do does for from go had has have he her
    here him his how if in into is it its just me more most much must my new no nor not now of off oh ok old on one
    only or other our out over per said say see shall she should so some soon such than that the their them then
    there these they this those to too two up us very via was we well were what when where which who why will with
    would yes yet you your hi hello dear thanks regards team user admin customer client patient manager support test
    january march april may june july august monday friday sunday spring summer autumn fall winter day days week
    weeks noon dawn eve night christmas easter north south east west western
    amber angel archer arm art ash baker ball banks bank bar barber base bass batch bay beach beam bean bear beard
    bell berry best bill bills bird birch bishop black blade bliss block bloom blue board bolt bond bone book booth
    born box boy branch brand brave brewer brick bridge bridges bright brook brooks brown buck bud buddy bull burn
    burns burden bush butcher butler buzz cable cage call camp candy cannon cap car card care carol carpenter carry
    case cash castle cat chain chambers champion chance chap chapel charity chase cheek cherry chin child chip chuck
    church clay clear clerk cliff close cloud coffee cook cope copper coral corner cotton court cox craft crane
    cross crow crown crystal curry daily daisy dale dash deal dean destiny diamond dice dock don door dot dove down
    downs drew driver duck duke dust early earl earnest east edge elder english fair faith farmer fast fee fern
    field fields file fine finch fish fisher flag flint flood flower flowers fly foot force ford forest fort fortune
    foster fountain fox frame frank free freeze french friend frost fry fuller gain gale gamble game garden garland
    gate gates gay gene gentle german gift ginger glass glen gold golden good grace grand grant grave graves gray
    green grey ground grove guest guy hack hail hall ham hammer hand hang hard hardy hare harmony harsh hatch hawk
    hay hazel head heard heart heath held herb high hill hills hold holder holiday holly home honey hood hook hope
    horn horse house hung hunt hunter hurt ice iris iron ivory ivy jack jade jet job jobs joy judge just justice
    keen key keys kid kind king kit knight lake lamb lance land lane large last law laws lay lead leaf lean light
    lily line link lion list little lock locke long lord love low lucky luck mail main major man manner march mark
    marks marsh marshal mason mass master mat max may mead meadow means melody mercy merit merry mile miles mill
    mills min mine minor mint money monk moody moon more moss mount nail name nest net nice nick noble norm nurse
    oak ocean olive page pain painter palm pan park parks parish part pass pat patch patience pay peace peach peak
    pearl peel penny pepper person pick pierce pike pin pine ping pink place plant play plum pond pool poor pope
    poppy port porter post pot potter power powers pray press price pride priest prime prince prior queen quick
    race rain rainbow rand random range ray read reader ready real red reed rest rice rich rider ridge right ring
    rise river rivers road rob robin rock rod roll root rose round row royal ruby run rush rust rusty sage sail
    saint sales salmon salt sand sands sandy savage scale scarlet school sea seal self sell sellers senior service
    set settle sharp shell shepherd shields ship shore short silk silver simple sing singer skip sky slate slow
    small smart snow son song sparks speed spike spring square stack staff stage stamp star stark start state steel
    step sterling stern still stock stone storm story strange street strong sue sugar summers sun sunny swan sweet
    swift table tan tang taste temple thorn tiger till ting top tower town trace train tree trinity trump trust
    turner valley van victor victory violet wade wait walker wall walls ward ware warden warm wash watch water
    waters watt watts way weaver web wells wheeler white whole wild wills win wind wine wing winner wise wish wolf
    won wood woods word work world worth yard young
    alt bauer berg braun ernst fischer frei fuchs gross gut jung kaiser klein koch konig kurz lang lange mann neu
    recht reich richter roth schwarz sommer stark stein vogel weiss
    aime blanc bon bois claire fort juste leger marin martial petit pierre prudence roi rouge
    alba alegre amparo blanca blanco bravo bueno calle campo campos casa casas clara cruz delgado dolores flor
    flores franco fuentes guerra luz mar mayor mesa moreno nieves paz pilar prado real rey reyes rico rio rios
    rosa rubio salvador santos sierra sol soledad torres valle vega`);

/** Names that the model's word list calls ordinary, though in a text about people they are more often names. */
export const WORD_LIKE_NAMES = wordSet(`
    ace allen alma bacon banda barb basil bella bender bo brandy burger cara chan cho colon dan darin dee dick dino drake
    ed ella flora garner gil gloria han hart hicks ho holt homer ida ira jewel jo julio kitty leo levy li linda ling lynch
    ma mai marco mayo meg mia mina misty mo molly ned ng norma ola pace patty peck pena raven rocky rosemary sal sean shin
    sims stout su sung teddy ty victoria vu wang willy winters woo woody yang yi yu`);
