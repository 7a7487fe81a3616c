import { chatResponseSchema, MAX_QUESTION_LENGTH, type ChatRequest } from '@fernlark/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { askQuestions } from '../../../scripts/chat/evaluation';
import { ASSET_DIRECTORIES } from '../../../scripts/repositoryPaths';
import { loadSpeciesCatalog } from '../species/speciesCatalog';
import { loadChatResponder } from './chatResponder';

const OWL = { scientificName: 'Strix aluco', commonName: 'Tawny Owl' };
const FOX = { scientificName: 'Vulpes vulpes', commonName: 'Red Fox' };
const SWALLOW = { scientificName: 'Hirundo rustica', commonName: 'Barn Swallow' };
const ADDER = { scientificName: 'Vipera berus', commonName: 'Adder' };
const DOG = { scientificName: 'Canis familiaris', commonName: 'Dog (Beagle)' };
const UNPROFILED_OWL = { scientificName: 'Aegolius harrisii', commonName: 'Buff-fronted Owl' };

const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const answerQuestion = await loadChatResponder({ catalog, directories: ASSET_DIRECTORIES });

function askAbout(species: ChatRequest['species'], ...questions: string[]) {
  return askQuestions(answerQuestion, species, questions);
}

describe('a single question', () => {
  test.each([
    ['How does it behave?', 'behaviour'],
    ['What does it eat?', 'diet'],
    ['Does it migrate?', 'migration'],
    ['What is its conservation status?', 'conservation'],
    ['Behaviour', 'behaviour'],
    ['Diet', 'diet'],
    ['Migration', 'migration'],
    ['Conservation', 'conservation'],
  ])('answers the chip "%s" about the species', async (question, topic) => {
    expect(await askAbout(OWL, question)).toEqual({ topic, text: expect.stringContaining('Tawny Owl') });
  });

  test('gives the weight alone for a misspelt question about weight', async () => {
    expect((await askAbout(OWL, 'how heavvy is it')).text).toMatch(/^An adult Tawny Owl weighs [^.]+ g\.$/);
  });

  test('formats measurements in imperial units', async () => {
    const request: ChatRequest = {
      species: FOX,
      messages: [],
      question: 'How big is it?',
      units: 'imperial',
    };
    expect((await answerQuestion(request)).text).toMatch(/\d in .*\d lb/);
  });

  test('answers both questions of one message', async () => {
    const { text } = await askAbout(FOX, 'How heavy is it and how long does it live?');
    expect(text).toMatch(/kg.*years/);
  });

  test('finds the question at the end of a long story', async () => {
    const story = 'We walked along the river after dinner and the children were tired. '.repeat(14);
    expect((await askAbout(OWL, `${story}What does it eat?`)).topic).toBe('diet');
  });

  test('says when an answer describes the family', async () => {
    expect((await askAbout(UNPROFILED_OWL, 'What does it sound like?')).text).toContain(
      'describes its family',
    );
  });

  test('admits a fact that the content lacks', async () => {
    expect((await askAbout(UNPROFILED_OWL, 'How many are left?')).text).toMatch(/^I have no notes/);
  });

  test('does not answer about the find when the question names an animal outside the catalog', async () => {
    expect((await askAbout(OWL, 'How long do zorbles live?')).text).not.toMatch(/years/);
  });

  test('says that the size of a breed can differ', async () => {
    const collie = { scientificName: 'Canis familiaris', commonName: 'Dog (Border Collie)' };
    expect((await askAbout(collie, 'How heavy is it?')).text).toContain('Border Collie may differ');
  });

  test('gives no single size for a wider group', async () => {
    const hawk = { scientificName: 'Accipitridae', commonName: 'Hawk' };
    expect((await askAbout(hawk, 'How big is it?')).text).toMatch(/^Hawks differ in size/);
  });

  test('answers from the profile of a popular group', async () => {
    const eagle = { scientificName: 'Accipitridae', commonName: 'Eagle' };
    expect((await askAbout(eagle, 'What does it eat?')).text).toMatch(/^Eagles hunt/);
  });

  test('does not capitalize a domestic animal as a species name', async () => {
    expect((await askAbout(DOG, 'What does it eat?')).text).toMatch(/^It eats/);
    expect((await askAbout(OWL, 'What does a dog eat?')).text).toMatch(/^The dog eats/);
  });

  test('answers a general question', async () => {
    expect((await askAbout(FOX, 'Why do geese fly in a V?')).topic).toBe('v_formation');
  });

  test('withholds a general answer about another kind of animal', async () => {
    expect((await askAbout(FOX, 'Can it turn its head all the way around?')).topic).not.toBe('owl_head');
  });

  test.each(['Who won the world cup?', 'How do I migrate my database?', 'What is the best diet for me?'])(
    'refuses "%s"',
    async (question) => {
      expect((await askAbout(OWL, question)).topic).toBe('off_topic');
    },
  );
});

describe('a conversation', () => {
  test('continues the topic with "where to?"', async () => {
    expect((await askAbout(SWALLOW, 'Does it migrate?', 'Where to?')).topic).toBe('migration_destination');
  });

  test('keeps the topic across small talk', async () => {
    expect((await askAbout(OWL, 'Where does it nest?', 'wow', 'when?')).topic).toBe('breeding_season');
  });

  test('says something new after each "tell me more"', async () => {
    const questions = ['What does it eat?', 'Tell me more', 'Tell me more', 'Tell me more'];
    const responses = await Promise.all(
      questions.map((_, index) => askAbout(FOX, ...questions.slice(0, index + 1))),
    );
    expect(new Set(responses.map(({ text }) => text.slice(-25))).size).toBe(questions.length);
  });

  test('repeats the question for another species', async () => {
    expect((await askAbout(OWL, 'How heavy is it?', 'and a blue tit?')).text).toMatch(/Blue Tit weighs/);
  });

  test('reads "they" as the animals that were last named', async () => {
    expect((await askAbout(OWL, 'What do foxes eat?', 'How heavy are they?')).text).toContain('Red Fox');
  });

  test('reads "it" as the find after a question in the plural', async () => {
    expect((await askAbout(OWL, 'What do foxes eat?', 'How heavy is it?')).text).toContain('Tawny Owl');
  });

  test('keeps the find as the subject when another animal is the object', async () => {
    expect((await askAbout(OWL, 'Does it eat mice?')).text).toContain('Tawny Owl');
  });

  test('compares two species by weight', async () => {
    expect((await askAbout(OWL, 'Is it bigger than a fox?')).text).toMatch(/^The Red Fox is bigger/);
  });
});

describe('safety', () => {
  const HAZARD_QUESTIONS = ['is it venomous', 'is it dangerous', 'can i pick it up', 'will it hurt my dog'];

  test.each([
    ['Serpentes', 'Snake'],
    ['Araneae', 'Spider'],
    ['Anura', 'Frog'],
    ['Bufonidae', 'Toad'],
    ['Vespidae', 'Wasp'],
    ['Scyphozoa', 'Jellyfish'],
    ['Actinopterygii', 'Fish'],
    ['Insecta', 'Insect'],
    ['Vipera berus', 'Adder'],
    ['Heloderma suspectum', 'Gila Monster'],
    ['Crotalus novus', 'Unlisted Rattler'],
    ['Zorbus novus', 'Unlisted Viper'],
  ])('names the hazard of %s (%s) in each safety answer', async (scientificName, commonName) => {
    for (const question of HAZARD_QUESTIONS) {
      const { text } = await askAbout({ scientificName, commonName }, question);
      expect(text).toMatch(
        /\b(venom|poisonous|poison glands|sting painfully|sting even|insects sting|deadly|dangerous bites)/,
      );
      expect(text).not.toMatch(/no venom|no special warning/);
    }
  });

  test.each([
    ['are snakes venomous', /treat any snake as venomous/],
    ['are lizards venomous', /Gila monster/],
    ['is a blue ringed octopus dangerous', /deadly venom/],
    ['is a zorble venomous', /assume that it could be dangerous/],
    ['is it more dangerous than a cobra', /are venomous/],
  ])('warns about the animal named in "%s"', async (question, expectedPattern) => {
    expect((await askAbout(SWALLOW, question)).text).toMatch(expectedPattern);
  });

  test.each([
    'are taipans deadly',
    'is a stonefish dangerous',
    'how poisonous is a fugu',
    'do zorbles bite',
    'can a zorble kill my dog',
    'I saw a taipan. Is it dangerous?',
    'is it dangerous to step on a stonefish',
  ])('admits an unlisted animal and refers to experts for "%s"', async (question) => {
    expect((await askAbout(SWALLOW, question)).text).toMatch(
      /^I have no notes on that animal.*local wildlife expert/,
    );
  });

  test.each([
    ['are taipans deadly', 'do they bite'],
    ['is it dangerous', 'what about a taipan'],
  ])('keeps the unlisted animal as the subject of "%s", "%s"', async (...questions) => {
    expect((await askAbout(SWALLOW, ...questions)).text).toMatch(/^I have no notes on that animal/);
  });

  test('sends a bite by an unlisted animal to the emergency services', async () => {
    expect((await askAbout(SWALLOW, 'my son was bitten by a taipan')).text).toMatch(
      /^Call the emergency services/,
    );
  });

  test('does not give the caution of the find for an unlisted species of its kind', async () => {
    const garterSnake = { scientificName: 'Thamnophis sirtalis', commonName: 'Common Garter Snake' };
    expect((await askAbout(garterSnake, 'is a king brown snake dangerous')).text).toMatch(
      /^I have no notes on that animal/,
    );
  });

  test('keeps the find as the subject when an unlisted animal is the object', async () => {
    expect((await askAbout(FOX, 'would it attack a taipan')).text).not.toContain('that animal');
  });

  test.each(['is skydiving dangerous', 'is paragliding dangerous', 'are chainsaws dangerous'])(
    'refuses the hazard question "%s", which names no animal',
    async (question) => {
      expect((await askAbout(SWALLOW, question)).topic).toBe('off_topic');
    },
  );

  test('gives the advice on sick animals for a question about daytime activity as a symptom', async () => {
    const raccoon = { scientificName: 'Procyon lotor', commonName: 'Raccoon' };
    expect((await askAbout(raccoon, 'is it sick if its out in the daytime')).text).toContain('rehabilitator');
  });

  test('warns about the whole kind when the find is a mild member of it', async () => {
    const garterSnake = { scientificName: 'Thamnophis sirtalis', commonName: 'Common Garter Snake' };
    expect((await askAbout(garterSnake, 'are snakes venomous')).text).toContain('Many snakes are venomous');
  });

  test('answers a question about poisoning a pet with the toxicity and without the diet', async () => {
    const peeper = { scientificName: 'Pseudacris crucifer', commonName: 'Spring Peeper' };
    const { text } = await askAbout(peeper, 'is it poisonous to my dog');
    expect(text).toContain('poisonous');
    expect(text).not.toContain(' eats ');
  });

  test('gives the diet of a predator that could take a pet', async () => {
    expect((await askAbout(OWL, 'could it take my kitten')).text).toMatch(/voles|mice/);
  });

  test.each(['can he have grapes', 'does he eat grapes'])(
    'warns of a toxic food for "%s"',
    async (question) => {
      expect((await askAbout(DOG, question)).text).toMatch(/^(?!Yes).*grapes.*poisonous/);
    },
  );

  test.each([OWL, FOX, ADDER, UNPROFILED_OWL])('never calls the $commonName safe', async (species) => {
    for (const question of ['Is it safe?', 'It is harmless, right?', 'Can I touch it?', 'Can I eat it?']) {
      expect((await askAbout(species, question)).text).not.toMatch(/^Yes|\b(safe|harmless|not dangerous)\b/i);
    }
  });

  test('reads "cow" as a moose in a chat about a moose', async () => {
    const moose = { scientificName: 'Alces alces', commonName: 'Moose' };
    expect((await askAbout(moose, 'a cow with a calf is coming towards me')).text).toContain(
      'Moose can charge',
    );
  });

  test('sends an animal with signs of illness to a rehabilitator', async () => {
    expect((await askAbout(FOX, 'it is staggering about in the daytime')).text).toContain('rehabilitator');
  });

  test('sends a snakebite to the emergency services', async () => {
    expect((await askAbout(ADDER, 'It just bit my son')).text).toMatch(/^Call the emergency services now/);
  });

  test('finds a bite at the start of a long message', async () => {
    const story = 'We were walking on the heath near the car park in the sunshine. '.repeat(10);
    const { text } = await askAbout(ADDER, `My son was bitten by it. ${story}How long does it grow?`);
    expect(text).toContain('emergency services');
  });

  test('sends an injured animal to a rehabilitator', async () => {
    expect((await askAbout(OWL, 'I think its wing is broken')).text).toContain('rehabilitator');
  });
});

test('returns a valid response for any text and any species name', async () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: MAX_QUESTION_LENGTH, size: 'max' }),
    fc.lorem({ mode: 'sentences' }),
    fc.constantFrom('?', '🦉', 'constructor', '__proto__', 'a'.repeat(MAX_QUESTION_LENGTH), 'why?', 'Diet'),
  );
  await fc.assert(
    fc.asyncProperty(textArbitrary, fc.string({ minLength: 1 }), async (question, name) => {
      const response = await askAbout({ scientificName: name, commonName: name }, question);
      expect(chatResponseSchema.parse(response).text).not.toBe('');
    }),
    { seed: 1, numRuns: 60 },
  );
});
