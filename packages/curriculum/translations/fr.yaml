instruction.choose-answer: 'Touche la bonne réponse.'
instruction.choose-word: 'Touche le bon mot.'
instruction.choose-sentence: 'Touche la bonne phrase.'
instruction.true-false: "C'est vrai («Vero») ou faux («Falso») ?"
instruction.gap-word: 'Mets le bon mot dans la case.'
instruction.gap-words: 'Mets les bons mots dans les cases.'
instruction.gap-letter: 'Mets la bonne lettre dans la case.'
instruction.gap-letters: 'Mets les bonnes lettres dans la case.'
instruction.gap-mark: 'Mets le bon signe dans la case.'
instruction.sort-words: 'Mets chaque mot dans son groupe.'
instruction.sort-letters: 'Mets chaque lettre dans son groupe.'
instruction.sort-sentences: 'Mets chaque phrase dans son groupe.'
instruction.sort-cards: 'Mets chaque carte dans son groupe.'
instruction.order-syllables: "Mets les syllabes dans l'ordre."
instruction.tap-animal: "Touche le nom de l'animal."
demo.hint.look: "Regarde l'image et dis son nom en italien."
g1-alphabet.title: "L'alphabet"
g1-alphabet.instruction.same-letter: 'Touche la même lettre.'
g1-alphabet.instruction.sort-first: 'Trie les mots en regardant la première lettre.'
g1-alphabet.instruction.tap-all-a: 'Touche toutes les lettres «A».'
g1-alphabet.instruction.tap-all-o: 'Touche toutes les lettres «O».'
g1-alphabet.instruction.tap-all-e: 'Touche toutes les lettres «E».'
g1-alphabet.instruction.find-small: 'Touche la même lettre, écrite en minuscule.'
g1-alphabet.instruction.find-capital: 'Touche la même lettre, écrite en majuscule.'
g1-alphabet.instruction.letter-after: 'Touche la lettre qui vient juste après.'
g1-alphabet.instruction.letter-before: 'Touche la lettre qui vient juste avant.'
g1-alphabet.instruction.gap-alphabet: "Complète l'alphabet avec la lettre qui manque."
g1-alphabet.hint.trace: 'Suis chaque lettre avec un doigt. Les mêmes lettres ont la même forme.'
g1-alphabet.hint.lines: 'Regarde les traits droits de chaque lettre. Combien y en a-t-il ? Où vont-ils ?'
g1-alphabet.hint.curves: 'Regarde chaque lettre. A-t-elle des courbes ? Sont-elles ouvertes ou fermées ?'
g1-alphabet.hint.same-name: 'La majuscule et la minuscule ont le même nom. Dis le nom de chaque lettre.'
g1-alphabet.hint.look-alike: 'Des lettres se ressemblent, mais leurs noms sont différents. Touche-les et écoute.'
g1-alphabet.hint.recite: "Dis l'alphabet lentement, depuis le début. Arrête-toi aux lettres que tu vois."
g1-alphabet.hint.too-early: "Cette lettre vient trop tôt. Dis l'alphabet et va un peu plus loin."
g1-alphabet.hint.too-late: "Cette lettre vient trop tard. Dis l'alphabet et arrête-toi un peu avant."
g1-vowels.title: 'Les voyelles'
g1-vowels.instruction.first-vowel: 'Touche la voyelle qui commence le mot.'
g1-vowels.instruction.last-vowel: 'Touche la voyelle qui termine le mot.'
g1-vowels.instruction.gap-vowel: 'Mets la bonne voyelle dans la case.'
g1-vowels.instruction.missing-vowel: 'Touche la voyelle qui manque.'
g1-vowels.hint.first-sound: 'Dis le mot lentement. Fais durer le premier son et écoute-le.'
g1-vowels.hint.last-sound: 'Dis le mot lentement. Fais durer le dernier son et écoute-le.'
g1-vowels.hint.inner-sound: 'Dis le mot lentement et suis les lettres avec un doigt. Arrête-toi sur la case.'
g1-vowels.hint.chose-a: "C'est le «A» : on le dit avec la bouche bien ouverte. Écoute encore le mot."
g1-vowels.hint.chose-e: "C'est le «E» : on le dit avec la bouche à moitié ouverte. Écoute encore le mot."
g1-vowels.hint.chose-i: "C'est le «I» : on le dit avec la bouche qui sourit. Écoute encore le mot."
g1-vowels.hint.chose-o: "C'est le «O» : on le dit avec la bouche ronde. Écoute encore le mot."
g1-vowels.hint.chose-u: "C'est le «U» : on le dit avec les lèvres en avant. Écoute encore le mot."
g1-consonants.title: 'Les consonnes'
g1-consonants.instruction.tap-consonant: 'Touche la consonne.'
g1-consonants.instruction.tap-consonants: 'Touche toutes les consonnes.'
g1-consonants.instruction.first-letter: 'Touche la lettre qui commence le mot.'
g1-consonants.instruction.gap-consonant: 'Mets la bonne consonne dans la case.'
g1-consonants.hint.five-vowels: 'Compte les cinq voyelles italiennes sur tes doigts. Les autres lettres sont des consonnes.'
g1-consonants.hint.vowel-test: 'Une voyelle peut se chanter la bouche ouverte. Essaie avec chaque lettre.'
g1-consonants.hint.consonant-test: "Pour une consonne, les lèvres, les dents ou la langue freinent l'air. Essaie chaque lettre."
g1-consonants.hint.first-sound: 'Commence à dire le mot et arrête-toi tout de suite. Quel son as-tu fait ?'
g1-consonants.hint.later-sound: 'Ce son est dans le mot, mais pas au début. Écoute seulement le premier son.'
g1-consonants.hint.feel-mouth: 'Dis le mot lentement. Sens comment tes lèvres et ta langue bougent au début.'
g1-consonants.hint.voiced: 'Avec «B», «D» et «V», la gorge vibre. Touche ta gorge et dis le premier son du mot.'
g1-consonants.hint.voiceless: 'Avec «P», «T» et «F», la gorge ne vibre pas. Touche ta gorge et dis le premier son.'
g1-syllables.title: 'Les syllabes'
g1-syllables.instruction.gap-syllable: 'Mets la bonne syllabe dans la case.'
g1-syllables.instruction.count: 'Combien de syllabes a ce mot ?'
g1-syllables.hint.clap: 'Dis le mot lentement. Tape dans tes mains à chaque morceau.'
g1-syllables.hint.in-order: 'Dis le mot par morceaux. Quel morceau entends-tu en premier ? Lequel vient après ?'
g1-syllables.hint.other-vowel: 'Une de tes syllabes a une autre voyelle. Touche-la et écoute la voyelle.'
g1-syllables.hint.other-consonant: 'Une de tes syllabes commence par un autre son. Touche-la et écoute le début.'
g1-syllables.hint.too-few: "Il y a plus de syllabes. Lève un doigt pour chaque morceau, jusqu'à la fin du mot."
g1-syllables.hint.too-many: 'Il y a moins de syllabes. Tape dans tes mains une seule fois par morceau.'
g1-syllables.hint.missing-sound: 'Il manque un son dans une de tes syllabes. Dis le mot très lentement.'
g1-syllables.hint.swapped: 'Dans une de tes syllabes, les sons sont inversés. Touche-la et écoute bien.'
g1-nouns.title: 'Les noms'
g1-nouns.instruction.animal-or-thing: "C'est un nom d'animal ou de chose ?"
g1-nouns.instruction.which-kind: "C'est un nom de personne, d'animal ou de chose ?"
g1-nouns.instruction.tap-person: 'Touche le nom de personne.'
g1-nouns.instruction.tap-thing: 'Touche le nom de chose.'
g1-nouns.instruction.tap-noun: 'Touche le mot qui est un nom.'
g1-nouns.instruction.tap-nouns: 'Touche les deux noms.'
g1-nouns.instruction.gap-noun: 'Mets un nom dans la case.'
g1-nouns.hint.alive: "Regarde et demande-toi : c'est vivant ? Ça mange et ça grandit ?"
g1-nouns.hint.three-kinds: "Regarde et demande-toi : c'est vivant ? Si oui, c'est un être humain comme toi ?"
g1-nouns.hint.animal: 'Un animal est vivant, mais pas humain. Il peut avoir des pattes, des ailes, des nageoires.'
g1-nouns.hint.thing: "Une chose n'est pas vivante : elle ne mange pas et ne grandit pas."
g1-nouns.hint.person: 'Une personne est un être humain, comme toi. Elle peut être grande ou petite.'
g1-nouns.hint.find-noun: 'Écoute un mot à la fois. Désigne-t-il une personne, un animal ou une chose ?'
g1-nouns.hint.action: "Ce mot dit ce qu'on fait. Un nom désigne des personnes, des animaux ou des choses."
g1-nouns.hint.small-word: 'Seul, ce petit mot ne désigne ni personne, ni animal, ni chose. Écoute les autres.'
g1-plural.title: 'Un et plusieurs'
g1-plural.instruction.how-many: 'Combien y en a-t-il ?'
g1-plural.instruction.tap-many: 'Touche le nom qui en désigne plusieurs.'
g1-plural.instruction.tap-one: 'Touche le nom qui en désigne un seul.'
g1-plural.instruction.last-letter: 'Touche la lettre qui complète le mot.'
g1-plural.hint.count: 'Compte les images avec un doigt. Y en a-t-il une seule ou plusieurs ?'
g1-plural.hint.means-one: '«Uno» veut dire un seul. Si tu peux compter encore, il y en a plusieurs.'
g1-plural.hint.means-many: "«Tanti» veut dire plus d'un. Si tu comptes seulement jusqu'à un, il y en a un seul."
g1-plural.hint.ending: 'Écoute la fin du nom. Entre un et plusieurs, la dernière lettre change.'
g1-plural.hint.unchanged: 'Ainsi, le nom reste pareil. Entre un et plusieurs, la dernière lettre doit changer.'
g1-plural.hint.like-o: 'Ce nom change comme «dado» et «dadi». Écoute la dernière lettre.'
g1-plural.hint.like-a: 'Ce nom change comme «rana» et «rane». Écoute la dernière lettre.'
g1-plural.hint.like-e: 'Ce nom change comme «dente» et «denti». Écoute la dernière lettre.'
g1-articles.title: 'Les articles'
g1-articles.instruction.gap-article: 'Mets le bon article dans la case.'
g1-articles.instruction.choose-article: 'Touche le bon article.'
g1-articles.instruction.choose-noun: "Touche le nom qui va avec l'article."
g1-articles.instruction.sort-article: 'Mets chaque nom avec son article.'
g1-articles.hint.ending-one: 'Écoute la dernière lettre du nom. Finit-il comme «il dado» ou comme «la luna» ?'
g1-articles.hint.ending-many: 'Écoute la dernière lettre du nom. Finit-il comme «i dadi» ou comme «le mele» ?'
g1-articles.hint.two-steps: "Demande-toi d'abord : un seul ou plusieurs ? Puis écoute la fin du nom."
g1-articles.hint.il-for: '«Il» va avec des noms comme «dado», qui finit par «O». Écoute la fin du nom.'
g1-articles.hint.la-for: '«La» va avec des noms comme «luna», qui finit par «A». Écoute la fin du nom.'
g1-articles.hint.i-for: '«I» va avec des noms comme «dadi», qui finit par «I». Écoute la fin du nom.'
g1-articles.hint.le-for: '«Le» va avec des noms comme «mele», qui finit par «E». Écoute la fin du nom.'
g1-articles.hint.number: '«Il» et «la» sont pour un seul. «I» et «le» sont pour plusieurs. Compte les images.'
g1-verbs.title: 'Les actions'
g1-verbs.instruction.pictured-action: "Touche l'action que tu vois sur l'image."
g1-verbs.instruction.gap-action: 'Mets la bonne action dans la case.'
g1-verbs.instruction.tap-action: 'Touche le mot qui dit une action.'
g1-verbs.hint.look: "Regarde bien l'image. Fais les mêmes gestes : que fais-tu ?"
g1-verbs.hint.mime: "Fais semblant de faire l'action que tu as choisie. Est-ce la même que sur l'image ?"
g1-verbs.hint.use: "Imagine que tu utilises la chose sur l'image. Que fais-tu ?"
g1-verbs.hint.other-tool: "Pour cette action, il faut une autre chose. Regarde l'image : à quoi ça sert ?"
g1-verbs.hint.can-do: "Écoute un mot à la fois. Une action dit ce qu'on fait."
g1-verbs.hint.noun: "Un nom désigne une personne, un animal ou une chose. Une action dit ce qu'on fait."
g1-verbs.hint.is-action: "Dis «io posso» (je peux) avant chaque mot. Si tu peux le faire, c'est une action."
g1-verbs.hint.small-word: "Ce petit mot est devant un nom. Cherche le mot qui dit ce qu'on fait."
g2-proper-nouns.title: 'Noms communs et noms propres'
g2-proper-nouns.instruction.tap-proper: 'Touche le nom propre.'
g2-proper-nouns.instruction.tap-two-proper: 'Touche les deux noms propres.'
g2-proper-nouns.instruction.tap-common: 'Touche le nom commun.'
g2-proper-nouns.instruction.tap-missing-capital: 'Touche le mot où il manque la majuscule.'
g2-proper-nouns.instruction.tap-two-missing-capitals: 'Il manque la majuscule à deux mots : touche-les.'
g2-proper-nouns.hint.find-proper: 'Cherche qui ou quoi a un nom bien à lui. Le nom propre prend une majuscule.'
g2-proper-nouns.hint.find-common: 'Le nom commun vaut pour plusieurs de la même sorte. Dis-le avec «un» ou «una».'
g2-proper-nouns.hint.which-kind: "Demande-toi : ce nom vaut pour plusieurs, ou il dit comment s'appelle un seul ?"
g2-proper-nouns.hint.is-common: "Ce nom vaut pour plusieurs de la même sorte. Il ne dit pas comment s'appelle un seul."
g2-proper-nouns.hint.is-proper: "Ce nom dit comment s'appelle quelqu'un ou un lieu précis."
g2-proper-nouns.hint.first-word: "Toute phrase commence par une majuscule. Le premier mot n'est pas toujours un nom propre."
g2-proper-nouns.hint.is-action: 'Ce mot dit une action. Toi, cherche un nom.'
g2-proper-nouns.hint.needs-capital: "Dans la phrase, les noms propres ont une majuscule. Regarde quelle sorte de nom c'est."
g2-gender.title: 'Masculin et féminin'
g2-gender.instruction.tap-masculine: 'Touche le nom qui est masculin en italien.'
g2-gender.instruction.tap-feminine: 'Touche le nom qui est féminin en italien.'
g2-gender.hint.ending: 'Regarde la dernière lettre. Est-elle comme dans «gatto» ou comme dans «gatta» ?'
g2-gender.hint.masculine-ending: 'En général, les noms masculins finissent par O. Vérifie la dernière lettre.'
g2-gender.hint.feminine-ending: 'En général, les noms féminins finissent par A. Vérifie la dernière lettre.'
g2-gender.hint.article: "Regarde l'article. Est-il comme dans «il gatto» ou comme dans «la gatta» ?"
g2-gender.hint.masculine-article: "Les noms masculins vont avec «il», «lo», «un», «uno». Vérifie l'article."
g2-gender.hint.feminine-article: "Les noms féminins vont avec «la» et «una». Vérifie l'article."
g2-gender.hint.pair: 'Pense à «lui» et à «lei». Parfois la fin du nom change, parfois tout le nom.'
g2-gender.hint.other-meaning: "Ce nom parle de quelqu'un d'autre. Cherche celui qui forme la paire."
g2-articles.title: 'Les articles'
g2-articles.instruction.gap-article: 'Mets le bon article dans la case.'
g2-articles.instruction.gap-definite: "Mets l'article défini dans la case."
g2-articles.instruction.gap-indefinite: "Mets l'article indéfini dans la case."
g2-articles.hint.look-at-noun: 'Regarde le nom : comment commence-t-il ? Masculin ou féminin ? Un seul ou plusieurs ?'
g2-articles.hint.special-start: "Regarde le début du nom : avec Z, GN ou S plus consonne, l'article masculin change."
g2-articles.hint.plain-start: '«Lo» et «uno» vont devant Z, GN ou S plus consonne. Comment commence le nom ?'
g2-articles.hint.vowel-start: "L'article dépend du début du nom. Est-ce une voyelle ou une consonne ?"
g2-articles.hint.number: "L'article s'accorde avec le nom. Regarde le nom : un seul ou plusieurs ?"
g2-articles.hint.gender: "L'article s'accorde avec le nom. Regarde le nom italien : masculin ou féminin ?"
g2-articles.hint.which-kind: "Le «determinativo» désigne une chose précise. L'«indeterminativo», n'importe laquelle."
g2-articles.hint.other-kind: "Regarde le début de l'article : seuls les indéfinis («indeterminativi») commencent par U."
g2-adjectives.title: 'Les adjectifs qualificatifs'
g2-adjectives.instruction.choose-quality: "Touche le mot qui dit comment c'est."
g2-adjectives.instruction.tap-adjective: "Touche l'adjectif."
g2-adjectives.instruction.tap-two-adjectives: 'Touche les deux adjectifs.'
g2-adjectives.hint.find-quality: "Cherche une qualité : une couleur, une forme, un goût, une façon d'être."
g2-adjectives.hint.ask-how: 'Trouve le nom. Puis demande-toi : comment est-il ? Ou bien : comment sont-ils ?'
g2-adjectives.hint.is-noun: 'Ce mot est un nom : il dit qui ou quoi. Toi, cherche une qualité.'
g2-adjectives.hint.is-action: 'Ce mot dit une action. Toi, cherche une qualité.'
g2-adjectives.hint.opposite: "Cette qualité dit le contraire. Regarde l'image : comment est-ce en vrai ?"
g2-adjectives.hint.agree: "Regarde le nom et son article. L'adjectif doit s'accorder avec eux."
g2-adjectives.hint.gender: 'Regarde le nom et son article : est-il masculin ou féminin ?'
g2-adjectives.hint.number: 'Regarde le nom et son article : un seul ou plusieurs ?'
g2-time.title: 'Passé, présent, futur'
g2-time.instruction.choose-tense: 'Touche le temps de la phrase.'
g2-time.instruction.choose-verb-tense: 'Touche le temps du verbe.'
g2-time.instruction.to-past: 'Touche la même phrase au passé.'
g2-time.instruction.to-present: 'Touche la même phrase au présent.'
g2-time.instruction.to-future: 'Touche la même phrase au futur.'
g2-time.instruction.gap-past: 'Mets le verbe au passé dans la case.'
g2-time.instruction.gap-present: 'Mets le verbe au présent dans la case.'
g2-time.instruction.gap-future: 'Mets le verbe au futur dans la case.'
g2-time.hint.when-word: "Cherche le mot qui dit quand. C'est déjà arrivé, ça arrive maintenant ou plus tard ?"
g2-time.hint.check-verb: 'Compare le verbe : hier «cantavo» ou «ho cantato», maintenant «canto», demain «canterò».'
g2-time.hint.past: 'Le passé dit ce qui est déjà arrivé, comme «ho cantato» ou «cantavo».'
g2-time.hint.present: 'Le présent dit ce qui arrive maintenant, comme «io canto».'
g2-time.hint.future: 'Le futur dit ce qui arrivera plus tard, comme «io canterò».'
g2-essere.title: 'Le verbe «essere»'
g2-essere.instruction.choose-person: 'Touche la personne qui va avec le verbe.'
g2-essere.instruction.tap-essere: 'Touche le verbe «essere».'
g2-essere.hint.who: 'Regarde de qui parle la phrase. Le verbe «essere» change avec la personne.'
g2-essere.hint.sono: "«Io» et «loro» vont avec «sono». La personne et le verbe doivent s'accorder."
g2-essere.hint.sei: "«Tu» va avec «sei». La personne et le verbe doivent s'accorder."
g2-essere.hint.third-person: "«È» avec l'accent est un verbe : il va avec «lui», «lei» ou une seule chose. Va-t-il ici ?"
g2-essere.hint.siamo: "«Noi» va avec «siamo» : cela veut dire moi et d'autres. De qui parle la phrase ?"
g2-essere.hint.siete: "«Voi» va avec «siete» : cela veut dire toi et d'autres. De qui parle la phrase ?"
g2-essere.hint.two-people: 'Ici, il y a deux personnes. Ensemble, sont-elles «noi», «voi» ou «loro» ?'
g2-essere.hint.try-era: 'Dis la phrase avec «era». Là où «era» va bien, il faut le verbe «essere».'
g2-essere.hint.is-verb: "«È» avec l'accent est un verbe. Dis «era» à sa place : la phrase a-t-elle un sens ?"
g2-essere.hint.joins: "«E» sans accent relie, comme dans «pane e burro». Ce n'est pas un verbe."
g2-avere.title: 'Le verbe «avere»'
g2-avere.instruction.choose-person: 'Touche la personne qui va avec le verbe.'
g2-avere.hint.who: 'Regarde de qui parle la phrase. Le verbe «avere» change avec la personne.'
g2-avere.hint.ho: "«Io» va avec «ho». La personne et le verbe doivent s'accorder."
g2-avere.hint.hai: "«Tu» va avec «hai». La personne et le verbe doivent s'accorder."
g2-avere.hint.ha: '«Lui», «lei» ou une seule chose vont avec «ha». De qui parle la phrase ?'
g2-avere.hint.plural-forms: 'Compare la fin du verbe avec «noi andiamo», «voi vedete», «loro fanno».'
g2-avere.hint.two-people: 'Ici, il y a deux personnes. Ensemble, sont-elles «noi», «voi» ou «loro» ?'
g2-avere.hint.meaning: "«Essere» dit qui, comment, où. «Avere» dit l'âge et ce qu'on possède ou ressent."
g2-avere.hint.essere-means: "Le verbe «essere» dit qui est, comment est ou bien où est quelqu'un ou quelque chose."
g2-avere.hint.avere-means: "Le verbe «avere» dit ce que quelqu'un possède ou ressent, comme la faim ou la soif."
g2-doubles.title: 'Les consonnes doubles'
g2-doubles.instruction.tap-double: 'Touche le mot avec une consonne double.'
g2-doubles.instruction.gap-single-double: 'Complète le mot : une lettre ou deux ?'
g2-doubles.hint.look-for-pair: 'Regarde les lettres une par une. Cherche deux consonnes pareilles, côte à côte.'
g2-doubles.hint.no-pair: "Dans ce mot, il n'y a pas deux consonnes pareilles côte à côte."
g2-doubles.hint.apart: 'Ici, les consonnes pareilles sont séparées. Les consonnes doubles sont côte à côte.'
g2-doubles.hint.say-slowly: 'Dis le mot lentement. Le son dans la case est-il court ou long ?'
g2-doubles.hint.single-sound: 'Une consonne seule a un son court, comme le N de «luna». Ici, est-il court ?'
g2-doubles.hint.double-sound: 'La consonne double a un son long, comme les deux N de «panna». Ici, est-il long ?'
g2-doubles.hint.split-double: 'Tape des mains à chaque syllabe. La consonne double se sépare : une lettre avant, une après.'
g2-doubles.hint.meaning: "La consonne double change le sens. Lis la phrase avec un mot, puis avec l'autre."
g2-accents.title: "L'accent"
g2-accents.instruction.tap-accented: 'Touche le mot qui a un accent.'
g2-accents.instruction.tap-missing-accent: "Touche le mot où il manque l'accent."
g2-accents.hint.look-for-mark: "Regarde la dernière voyelle de chaque mot. L'accent est un petit signe au-dessus."
g2-accents.hint.no-mark: "Il n'y a pas d'accent sur la dernière voyelle de ce mot."
g2-accents.hint.dot: "Le point sur le I n'est pas un accent. L'accent est un petit trait penché."
g2-accents.hint.stress: "Dis le mot lentement. Si la voix appuie à la fin, comme dans «Perù», il faut l'accent."
g2-accents.hint.stress-earlier: "Ici, la voix n'appuie pas sur la dernière voyelle. Elle appuie avant, comme dans «casa»."
g2-accents.hint.stress-last: 'Écoute la fin du mot. La voix appuie-t-elle là, comme dans «Perù» ?'
g2-accents.hint.meaning: "L'accent change le sens. Pense à ce que veut dire chaque mot dans la phrase."
g2-accents.hint.other-word: "Ce mot existe, mais il a un autre sens. Regarde s'il a un accent."
g2-apostrophes.title: "L'apostrophe"
g2-apostrophes.instruction.gap-article: 'Mets le bon article dans la case.'
g2-apostrophes.instruction.choose-apostrophe-noun: 'Touche le nom qui demande une apostrophe devant lui.'
g2-apostrophes.hint.first-letter: "Regarde la première lettre du nom. Devant une voyelle, l'article perd une lettre."
g2-apostrophes.hint.consonant: "Ce nom commence par une consonne : l'article ne perd pas de lettre."
g2-apostrophes.hint.vowel: "Ce nom commence par une voyelle. Qu'arrive-t-il à l'article ?"
g2-apostrophes.hint.check-gender: "Le nom est-il masculin ou féminin ? Regarde s'il finit comme «gatto» ou comme «gatta»."
g2-apostrophes.hint.masculine: '«Un» sans apostrophe va avec les noms masculins. Regarde la fin du nom.'
g2-apostrophes.hint.feminine: "«Un'» avec l'apostrophe va seulement avec les noms féminins qui commencent par une voyelle."
g2-apostrophes.hint.undo: "L'apostrophe remplace des lettres enlevées. Essaie de dire les mots en entier."
g2-apostrophes.hint.other-meaning: 'Ce choix a un autre sens. Relis toute la phrase : que veut-elle dire ?'
g2-punctuation.title: 'La ponctuation'
g2-punctuation.instruction.name-last-mark: 'Touche le nom du dernier signe.'
g2-punctuation.instruction.name-middle-mark: 'Quel signe y a-t-il au milieu de la phrase ?'
g2-punctuation.instruction.choose-mark: 'Touche le bon signe.'
g2-punctuation.instruction.gap-end: 'Termine la phrase avec le bon signe.'
g2-punctuation.instruction.gap-reply: 'Termine la réponse avec le bon signe.'
g2-punctuation.instruction.gap-marks: 'Mets les bons signes dans les cases.'
g2-punctuation.instruction.tap-before-comma: 'Touche le mot après lequel il faut une virgule.'
g2-punctuation.hint.look-at-shape: "Regarde la forme du signe. Puis pense à ce qu'il fait dans une phrase."
g2-punctuation.hint.what-it-does: 'La phrase raconte, demande ou montre une émotion ? Est-elle finie ou continue-t-elle ?'
g2-punctuation.hint.full-stop: 'Le «punto fermo» est un point tout seul. Il termine une phrase qui raconte quelque chose.'
g2-punctuation.hint.question-mark: 'Le «punto interrogativo» a une courbe au-dessus du point. Il termine une question.'
g2-punctuation.hint.exclamation-mark: 'Le «punto esclamativo» a un trait droit au-dessus du point. Il montre une émotion.'
g2-punctuation.hint.comma: 'La «virgola» a une petite queue. Elle sépare les mots, mais ne termine pas la phrase.'
g2-punctuation.hint.colon: "Les «due punti» sont l'un sur l'autre. Ils annoncent une liste ou une explication."
g2-punctuation.hint.list: "Trouve la liste. Les deux-points vont avant. La virgule va dedans, s'il n'y a pas «e»."
g2-subject-predicate.title: 'Sujet et prédicat'
g2-subject-predicate.instruction.tap-doer: "Touche qui fait l'action."
g2-subject-predicate.instruction.tap-subject: 'Touche le sujet.'
g2-subject-predicate.instruction.tap-predicate: 'Touche le prédicat.'
g2-subject-predicate.hint.find-subject: "Trouve l'action. Puis demande-toi : qui la fait ?"
g2-subject-predicate.hint.find-predicate: "Le prédicat est l'action. Demande-toi : que fait le sujet ?"
g2-subject-predicate.hint.which-role: "Demande-toi : cette partie dit qui fait l'action, ou elle dit l'action ?"
g2-subject-predicate.hint.is-action: "Cette partie dit l'action : c'est le prédicat («predicato»). Qui fait l'action ?"
g2-subject-predicate.hint.is-doer: "Cette partie dit qui fait l'action : c'est le sujet («soggetto»). Que fait-il ?"
g2-subject-predicate.hint.where-when: "Cette partie dit où ou quand l'action se passe."
g2-subject-predicate.hint.receives: "Cette partie ne fait pas l'action et n'est pas l'action. Elle ajoute une information."
g2-subject-predicate.hint.not-first: "L'ordre des mots peut changer. Trouve l'action et demande-toi qui la fait."
g3-pronouns.title: 'Les pronoms personnels'
g3-pronouns.instruction.gap-pronoun: 'Mets le bon pronom dans la case.'
g3-pronouns.instruction.replace-noun: 'Mets le pronom qui remplace le nom.'
g3-pronouns.instruction.choose-pronoun: 'Touche le bon pronom.'
g3-pronouns.hint.verb-ending: "Regarde la fin du verbe : elle te dit qui fait l'action."
g3-pronouns.hint.singular: "Tu as choisi une forme au singulier. Vérifie : parle-t-on d'un seul ou de plusieurs ?"
g3-pronouns.hint.plural: "Tu as choisi une forme au pluriel. Vérifie : parle-t-on d'un seul ou de plusieurs ?"
g3-pronouns.hint.person: "Vérifie la personne : est-ce celle qui parle, celle qui écoute ou quelqu'un d'autre ?"
g3-pronouns.hint.gender: 'Le pronom et le nom sont tous les deux masculins ou tous les deux féminins.'
g3-pronouns.hint.group: 'Regarde qui est dans le groupe. La personne qui parle y est ? Et celle qui écoute ?'
g3-pronouns.hint.replace: 'Trouve le nom à remplacer. Singulier ou pluriel ? Masculin ou féminin ?'
g3-pronouns.hint.look-back: 'Regarde le pronom : singulier ou pluriel ? Masculin ou féminin ?'
g3-possessives.title: 'Les adjectifs possessifs'
g3-possessives.instruction.tap-possessive: "Touche l'adjectif possessif."
g3-possessives.instruction.gap-possessive: 'Mets le bon possessif dans la case.'
g3-possessives.hint.whose: "Le possessif dit à qui appartient quelque chose. Demande-toi : c'est à qui ?"
g3-possessives.hint.noun: "Tu as choisi un nom. Cherche l'adjectif qui dit à qui est quelque chose."
g3-possessives.hint.quality: 'Cet adjectif dit comment est une chose. Le possessif, lui, dit à qui elle est.'
g3-possessives.hint.agree: "Le possessif s'accorde avec le nom qu'il accompagne. Dis le nom avec son article."
g3-possessives.hint.gender: 'Regarde le nom qui va avec le possessif : en italien, est-il masculin ou féminin ?'
g3-possessives.hint.number: 'Regarde le nom qui va avec le possessif : est-il singulier ou pluriel ?'
g3-possessives.hint.person: "Regarde qui possède : la personne qui parle, celle qui écoute ou quelqu'un d'autre ?"
g3-possessives.hint.owners: 'Compte qui possède : une seule personne ou plusieurs personnes ?'
g3-prepositions.title: 'Les prépositions simples'
g3-prepositions.instruction.tap-preposition: 'Touche la préposition.'
g3-prepositions.instruction.tap-prepositions: 'Touche les deux prépositions.'
g3-prepositions.instruction.gap-preposition: 'Mets la bonne préposition dans la case.'
g3-prepositions.hint.link: "La préposition est un mot court qui relie d'autres mots. Elle ne change jamais."
g3-prepositions.hint.article: "L'article accompagne le nom et change avec lui. La préposition ne change jamais."
g3-prepositions.hint.other-word: 'Ce mot est un nom ou un verbe. Cherche un mot court qui sert à relier.'
g3-prepositions.hint.meaning: 'Chaque préposition change le sens de la phrase. Essaie-les toutes : que dit chacune ?'
g3-prepositions.hint.di: '«Di» peut dire qui possède une chose ou de quoi on parle. Cherche autre chose.'
g3-prepositions.hint.da: '«Da» peut dire le point de départ ou chez qui tu vas. Cherche autre chose.'
g3-prepositions.hint.con: '«Con» dit avec qui tu es ou quel outil tu utilises. Cherche autre chose.'
g3-prepositions.hint.per: "«Per» peut dire qui reçoit une chose ou la destination d'un voyage. Cherche autre chose."
g3-prep-articles.title: 'Les prépositions avec article'
g3-prep-articles.instruction.gap-joined: 'Mets dans la case les deux mots réunis.'
g3-prep-articles.instruction.gap-preposition: 'Mets la bonne préposition dans la case.'
g3-prep-articles.instruction.gap-split: "Mets la préposition et l'article dans les cases."
g3-prep-articles.hint.two-parts: "La préposition forme le début du mot. L'article forme la fin."
g3-prep-articles.hint.start: 'Vérifie le début du mot : il te dit quelle est la préposition.'
g3-prep-articles.hint.end: "Vérifie la fin du mot : elle te dit quel est l'article."
g3-prep-articles.hint.changes: "Unies à l'article, deux prépositions changent : l'une devient «de», l'autre «ne»."
g3-prep-articles.hint.article-first: "Dis le nom avec son article. Puis unis l'article à la préposition."
g3-prep-articles.hint.first-letters: "Regarde les premières lettres du nom : l'article dépend de son début."
g3-prep-articles.hint.number: 'Regarde le nom après la préposition : est-il singulier ou pluriel ?'
g3-prep-articles.hint.gender: 'Regarde le nom après la préposition : en italien, est-il masculin ou féminin ?'
g3-conjugation.title: 'Les conjugaisons'
g3-conjugation.instruction.gap-infinitive: 'Mets le bon infinitif dans la case.'
g3-conjugation.hint.ending: "Regarde les trois dernières lettres du verbe à l'infinitif."
g3-conjugation.hint.first: "Les verbes en «-are» sont de la 1re conjugaison («prima»). Vérifie la fin de l'infinitif."
g3-conjugation.hint.second: "Les verbes en «-ere» sont de la 2e conjugaison («seconda»). Vérifie la fin de l'infinitif."
g3-conjugation.hint.third: "Les verbes en «-ire» sont de la 3e conjugaison («terza»). Vérifie la fin de l'infinitif."
g3-conjugation.hint.infinitive: "Trouve l'infinitif : c'est la forme que prend le verbe après «posso»."
g3-conjugation.hint.other-verb: "C'est l'infinitif d'un autre verbe. Pense à l'action de la phrase."
g3-conjugation.hint.pronoun: 'Mets un pronom devant le verbe. Désigne-t-il une seule personne ou plusieurs ?'
g3-conjugation.hint.person: 'Première personne : «io», «noi». Deuxième : «tu», «voi». Troisième : «lui», «lei», «loro».'
g3-indicative.title: "L'indicatif"
g3-indicative.instruction.gap-present: 'Mets le verbe au présent dans la case.'
g3-indicative.instruction.gap-imperfect: "Mets le verbe à l'«imperfetto» dans la case."
g3-indicative.instruction.gap-future: 'Mets le verbe au futur dans la case.'
g3-indicative.instruction.gap-recent: 'Mets le verbe au «passato prossimo».'
g3-indicative.instruction.gap-remote: 'Mets le verbe au «passato remoto».'
g3-indicative.instruction.choose-tense: 'Touche le temps du verbe.'
g3-indicative.hint.subject: "Cherche qui fait l'action. La fin du verbe change avec la personne."
g3-indicative.hint.other-person: 'Le verbe va avec le sujet : est-ce «io», «tu», «lui», «lei», «noi», «voi» ou «loro» ?'
g3-indicative.hint.tense: 'Regarde si le verbe a un mot ou deux. Puis regarde comment il finit.'
g3-indicative.hint.present: 'Le «presente» dit ce qui arrive maintenant, comme «io canto». Cherche un autre temps.'
g3-indicative.hint.imperfect: "L'«imperfetto» est comme «cantavo», «temevo», «sentivo». Cherche un autre temps."
g3-indicative.hint.future: 'Le «futuro» dit ce qui arrivera, comme «io canterò». Cherche un autre temps.'
g3-indicative.hint.recent: 'Le «passato prossimo» a deux mots, comme «ho cantato». Cherche un autre temps.'
g3-indicative.hint.remote: 'Le «passato remoto» est comme «io cantai», «lui cantò». Cherche un autre temps.'
g3-collective.title: 'Les noms collectifs'
g3-collective.instruction.tap-collective: 'Touche le nom collectif.'
g3-collective.instruction.gap-verb: 'Mets le bon verbe dans la case.'
g3-collective.hint.members: "Pense à chaque groupe : est-il fait de personnes, d'animaux, de plantes ou de choses ?"
g3-collective.hint.animals: "Tu as choisi un groupe d'animaux. Est-ce bien le groupe que tu cherches ?"
g3-collective.hint.people: 'Tu as choisi un groupe de personnes. Est-ce bien le groupe que tu cherches ?'
g3-collective.hint.things: 'Tu as choisi un groupe de plantes ou de choses. Est-ce bien le groupe que tu cherches ?'
g3-collective.hint.group-test: 'Un nom collectif désigne plusieurs éléments, même quand il est au singulier.'
g3-collective.hint.plural: 'Ce nom est juste un pluriel : au singulier, il désigne un élément, pas un groupe.'
g3-collective.hint.single: "Ce nom désigne un seul élément. Cherche le nom d'un groupe."
g3-collective.hint.verb: "Le verbe s'accorde avec le nom : nom singulier, verbe singulier. Regarde l'article."
g3-altered.title: 'Les noms modifiés'
g3-altered.hint.ending: 'Regarde la fin du nom : elle dit comment est la chose.'
g3-altered.hint.small: '«-ino» et «-ina» forment le «diminutivo» : ils désignent une chose petite.'
g3-altered.hint.big: "«-one» et «-ona» forment l'«accrescitivo» : ils désignent une chose grande."
g3-altered.hint.fond: '«-uccio» et «-uccia» forment le «vezzeggiativo» : ils désignent une chose aimée et mignonne.'
g3-altered.hint.bad: '«-accio» et «-accia» forment le «dispregiativo» : ils désignent une chose vilaine.'
g3-altered.hint.same-thing: 'Enlève la fin et cherche le nom de base. Parle-t-on encore de la même chose ?'
g3-altered.hint.false-altered: 'Ce nom semble modifié («alterato»), mais il a un sens bien à lui.'
g3-altered.hint.true-altered: 'Ce nom est vraiment modifié («alterato») : il désigne la même chose que le nom de base.'
g3-spelling.title: 'Les sons difficiles'
g3-spelling.instruction.gap-spelling: 'Complète le mot.'
g3-spelling.hint.listen: 'Dis le mot lentement. Puis relis-le avec chaque choix : le son est-il le même ?'
g3-spelling.hint.hard-soft: 'Devant E et I, le H rend dur le son de C et de G. Sans H, le son est doux («dolce»).'
g3-spelling.hint.compare: 'Écoute la différence : «sogno» et «genio», «figlio» et «Italia», «sci» et «sì».'
g3-spelling.hint.next-letter: "Regarde la lettre après la case. Devant P et B, on n'écrit pas N."
g3-spelling.hint.family: 'Pense à un mot de la même famille que tu sais déjà écrire.'
g3-spelling.hint.usual: "Devant U plus voyelle, le Q suffit en général. Il y a peu d'exceptions."
g3-spelling.hint.special: 'Ce mot est une exception. Est-il comme «cuoio» ou de la famille de «acqua» ?'
g3-spelling.hint.silent-i: "Le I ne s'entend pas. On l'écrit dans peu de mots, comme «scienza» et sa famille."
g3-spelling-h.title: "L'emploi du H"
g3-spelling-h.hint.try-past: "Essaie «avevo», «avevi», «aveva» ou «avevano». Si ça va, c'est le verbe «avere»."
g3-spelling-h.hint.verb: "Avec H, c'est le verbe «avere» : posséder, ressentir ou avoir fait. Est-ce le cas ici ?"
g3-spelling-h.hint.or: 'Sans H, ce mot veut dire «oppure» (ou bien). Y a-t-il un choix dans la phrase ?'
g3-spelling-h.hint.preposition: "Sans H, c'est une préposition : elle dit souvent où, vers qui ou pour quoi faire."
g3-spelling-h.hint.year: 'Sans H, ce mot est un nom : il désigne douze mois. La phrase parle-t-elle de cela ?'
g3-spelling-h.hint.swap: 'Mets chaque réponse à la place du mot entre guillemets. Le sens reste-t-il le même ?'
g3-spelling-h.hint.next-verb: "Après «avere», il y a une action déjà faite. Après la préposition, il y a l'infinitif."
g3-spelling-h.hint.look-for-h: "Regarde si le mot entre guillemets a un H. C'est le verbe «avere» seulement avec H."
g3-spelling-syllables.title: 'Couper en syllabes'
g3-spelling-syllables.instruction.split-word: 'Forme le mot avec les bonnes syllabes.'
g3-spelling-syllables.hint.clap: 'Dis le mot lentement et tape des mains à chaque syllabe. Chaque syllabe a une voyelle.'
g3-spelling-syllables.hint.doubles: 'Les consonnes doubles et CQ se séparent : la deuxième lettre va dans la syllabe suivante.'
g3-spelling-syllables.hint.lmnr: 'L, M, N, R terminent la syllabe quand une autre consonne vient après.'
g3-spelling-syllables.hint.s-group: "Le S va avec la consonne qui le suit, sauf si c'est un double S."
g3-spelling-syllables.hint.together: 'Les groupes comme GN, GL, SC, CH, TR et BR restent unis : ils commencent la syllabe.'
g3-spelling-syllables.hint.word-start: 'Des consonnes voisines restent unies seulement si elles peuvent commencer un mot italien.'
g3-spelling-syllables.hint.vowels-apart: 'Quand les voyelles A, E, O sont côte à côte, elles vont dans des syllabes différentes.'
g3-spelling-syllables.hint.vowels-together: 'I et U restent avec la voyelle voisine, si tu les dis en une seule fois.'
g3-direct-speech.title: 'Le discours direct'
g3-direct-speech.instruction.who-speaks: 'Touche le nom de la personne qui parle.'
g3-direct-speech.instruction.spoken-words: 'Touche les mots dits par le personnage.'
g3-direct-speech.instruction.whats-missing: 'Touche ce qui manque dans la phrase.'
g3-direct-speech.instruction.choose-punctuated: 'Touche la phrase qui est bien écrite.'
g3-direct-speech.hint.speaker: 'Cherche le verbe en dehors des guillemets. Qui fait cette action ?'
g3-direct-speech.hint.listener: 'Tu as choisi la personne qui écoute. Cherche qui dit les mots entre guillemets.'
g3-direct-speech.hint.inside: 'Ce nom est entre les guillemets : il fait partie des mots qui sont dits.'
g3-direct-speech.hint.spoken: "Cherche où les guillemets s'ouvrent et se ferment. Lis seulement entre les deux."
g3-direct-speech.hint.outside: 'Les mots du personnage vont entre guillemets. Les mots de qui raconte vont en dehors.'
g3-direct-speech.hint.around: "Trouve les mots qui sont dits. Regarde leur début et les signes autour d'eux."
g3-direct-speech.hint.pair: 'Les guillemets («virgolette») vont par deux : un avant les mots dits, un après.'
g3-direct-speech.hint.question: "Cherche s'il y a une question et où elle finit. Le point d'interrogation va seulement là."
g3-direct-object.title: "Le complément d'objet direct"
g3-direct-object.instruction.tap-object: "Touche le complément d'objet direct («complemento oggetto»)."
g3-direct-object.instruction.tap-subject: 'Touche le sujet.'
g3-direct-object.hint.ask: 'Dis le sujet et le verbe. Puis demande : «chi?» (qui ?) ou «che cosa?» (quoi ?).'
g3-direct-object.hint.subject: "Le sujet («soggetto») fait l'action. Dans cette phrase, qui ou quoi la reçoit ?"
g3-direct-object.hint.object: "Le «complemento oggetto» reçoit l'action. Dans cette phrase, qui ou quoi la fait ?"
g3-direct-object.hint.predicate: "Le prédicat dit quelle est l'action, pas qui la fait ni qui la reçoit."
g3-direct-object.hint.roles: "Trouve le verbe. Qui fait l'action ? Est-ce que quelqu'un ou quelque chose la reçoit ?"
g3-direct-object.hint.place: 'Ici, on répond à «dove?». Le «complemento oggetto» répond à «chi?» ou «che cosa?».'
g3-direct-object.hint.time: 'Ici, on répond à «quando?». Le «complemento oggetto» répond à «chi?» ou «che cosa?».'
g3-direct-object.hint.which-question: 'À quelle question répondent les mots : «chi?», «che cosa?», «dove?» ou «quando?»'
g4-adjectives-pronouns.title: 'Adjectifs et pronoms'
g4-adjectives-pronouns.instruction.tap-possessive: "Touche l'adjectif possessif."
g4-adjectives-pronouns.instruction.tap-demonstrative: "Touche l'adjectif démonstratif."
g4-adjectives-pronouns.instruction.tap-indefinite: "Touche l'adjectif indéfini."
g4-adjectives-pronouns.instruction.tap-numeral: "Touche l'adjectif numéral."
g4-adjectives-pronouns.instruction.tap-pronoun: 'Touche le pronom.'
g4-adjectives-pronouns.hint.owner-or-place: 'Regarde chaque mot. Dit-il à qui est une chose, ou bien si elle est proche ou loin ?'
g4-adjectives-pronouns.hint.exact-or-not: 'Regarde chaque mot. Dit-il un nombre précis ou une quantité imprécise ?'
g4-adjectives-pronouns.hint.possessive: 'Un possessif dit à qui est une chose. Ici, il faut un autre sens.'
g4-adjectives-pronouns.hint.demonstrative: 'Un démonstratif montre une chose proche ou lointaine. Ici, il faut un autre sens.'
g4-adjectives-pronouns.hint.indefinite: 'Un indéfini indique une quantité imprécise. Ici, il faut un autre sens.'
g4-adjectives-pronouns.hint.numeral: 'Un numéral dit un nombre précis ou la place dans une file. Ici, il ne faut pas de nombre.'
g4-adjectives-pronouns.hint.with-or-instead: "Regarde si le mot accompagne un nom ou s'il remplace un nom."
g4-adjectives-pronouns.hint.next-word: "Si le mot est suivi de son nom, c'est un adjectif. Si le nom manque, c'est un pronom."
g4-adverbs.title: 'Les adverbes'
g4-adverbs.instruction.tap-adverb: "Touche l'adverbe."
g4-adverbs.instruction.build-adverb: "Forme l'adverbe avec les syllabes."
g4-adverbs.hint.ending: "Beaucoup d'adverbes ont deux parties. D'abord un adjectif, puis «-mente»."
g4-adverbs.hint.ask-verb: 'Trouve le verbe. Puis demande-toi : comment, quand, où ou combien ?'
g4-adverbs.hint.manner: 'Un adverbe «di modo» répond à «come?» (comment ?). Ici, la question est différente.'
g4-adverbs.hint.time: 'Un adverbe «di tempo» répond à «quando?» (quand ?). Ici, la question est différente.'
g4-adverbs.hint.place: 'Un adverbe «di luogo» répond à «dove?» (où ?). Ici, la question est différente.'
g4-adverbs.hint.amount: 'Un adverbe «di quantità» répond à «quanto?» (combien ?). Ici, la question est différente.'
g4-adverbs.hint.noun-or-verb: "Regarde à quel mot il est lié. L'adjectif va avec un nom, pas l'adverbe."
g4-adverbs.hint.plural-test: "Passe du singulier au pluriel, ou l'inverse. L'adjectif change, l'adverbe reste pareil."
g4-adverbs.hint.which-question: 'Regarde un mot à la fois. Dit-il comment, quand, où ou combien ?'
g4-conjunctions.title: 'Les conjonctions'
g4-conjunctions.instruction.tap-conjunction: 'Touche la conjonction.'
g4-conjunctions.instruction.gap-contrast: 'Mets la conjonction qui indique une opposition.'
g4-conjunctions.instruction.gap-choice: 'Mets la conjonction qui indique un choix.'
g4-conjunctions.instruction.gap-cause: 'Mets la conjonction qui indique la cause.'
g4-conjunctions.instruction.gap-result: 'Mets la conjonction qui indique la conséquence.'
g4-conjunctions.instruction.gap-condition: 'Mets la conjonction qui pose une condition.'
g4-conjunctions.hint.find-link: 'Cherche deux mots ou deux phrases qui sont reliés. Quel mot les relie ?'
g4-conjunctions.hint.two-parts: 'Lis les deux parties, une par une. Quel lien y a-t-il entre la première et la deuxième ?'
g4-conjunctions.hint.adds: '«E» ajoute une chose à une autre, et les deux comptent. Ici, le lien est différent.'
g4-conjunctions.hint.chooses: '«O» et «oppure» font choisir une seule chose sur deux. Ici, le lien est différent.'
g4-conjunctions.hint.contrasts: '«Ma» oppose deux idées. Ici, le lien est différent.'
g4-conjunctions.hint.cause: "Après «perché» vient la cause, la raison d'un fait. Ici, le lien est différent."
g4-conjunctions.hint.result: "Après «quindi» vient la conséquence d'un fait. Ici, le lien est différent."
g4-conjunctions.hint.condition: 'Après «se» vient une condition, qui peut se réaliser ou non. Ici, le lien est différent.'
g4-degrees.title: "Les degrés de l'adjectif"
g4-degrees.instruction.build-superlative: 'Forme le «superlativo assoluto» avec les syllabes.'
g4-degrees.hint.look-around: "Trouve l'adjectif. Regarde comment il finit et quels mots sont avant et après."
g4-degrees.hint.more: 'Le «comparativo di maggioranza» a «più» et compare seulement deux éléments. Et ici ?'
g4-degrees.hint.less: 'Le «comparativo di minoranza» a «meno» et compare seulement deux éléments. Et ici ?'
g4-degrees.hint.equal: "Le «comparativo di uguaglianza» a «come» ou «quanto». Regarde s'ils sont ici."
g4-degrees.hint.relative: "Le «superlativo relativo» compare avec un groupe. Regarde s'il y a un groupe ici."
g4-degrees.hint.absolute: "Le «superlativo assoluto» ne compare pas. Regarde s'il y a une comparaison ici."
g4-degrees.hint.plain-form: "Redis-le avec des mots simples. Utilise «più» ou «molto» et l'adjectif de départ."
g4-degrees.hint.other-adjective: "Cette forme a un autre sens. Pense à l'adjectif d'où elle vient."
g4-degrees.hint.other-degree: "C'est un autre degré. Relis lequel tu cherches et regarde les mots de la comparaison."
g4-degrees.hint.compares: 'Cette forme fait une comparaison. Regarde si le mot entre guillemets en fait une aussi.'
g4-degrees.hint.add-ending: "Commence par le début de l'adjectif. Puis ajoute «-issimo» ou «-issima»."
g4-tenses.title: 'Les temps du verbe'
g4-tenses.instruction.sort-verbs: 'Mets chaque verbe dans son groupe.'
g4-tenses.hint.count-words: 'Compte les mots du verbe. Y a-t-il «essere» ou «avere» avec un participe ?'
g4-tenses.hint.read-form: "Compte les mots du verbe. Puis regarde la terminaison ou le temps de l'auxiliaire."
g4-tenses.hint.imperfect: "L'«imperfetto» est un temps simple, comme «amavo» et «temevo». Cherche un autre temps."
g4-tenses.hint.remote: 'Le «passato remoto» est un temps simple, comme «amai» et «amò». Cherche un autre temps.'
g4-tenses.hint.future: 'Le «futuro semplice» a un seul mot, comme «amerò». Cherche un autre temps.'
g4-tenses.hint.perfect: 'Le «passato prossimo» est comme «ho amato». Y a-t-il un auxiliaire ? À quel temps ?'
g4-tenses.hint.pluperfect: 'Le «trapassato prossimo» est comme «avevo amato». Y a-t-il un auxiliaire ? À quel temps ?'
g4-tenses.hint.future-perfect: 'Le «futuro anteriore» est comme «avrò amato». Y a-t-il un auxiliaire ? À quel temps ?'
g4-moods.title: 'Les modes du verbe'
g4-moods.instruction.sort-verbs: 'Mets chaque verbe dans son groupe.'
g4-moods.hint.real-or-not: 'Regarde la terminaison. Le fait est-il certain, ou arriverait-il seulement à une condition ?'
g4-moods.hint.purpose: "Demande-toi ce qu'exprime le verbe : une certitude, un espoir, une possibilité ou un ordre ?"
g4-moods.hint.indicative: "L'«indicativo» dit un fait certain, comme «amo» ou «amerò». Ici, il faut un autre mode."
g4-moods.hint.conditional: 'Le «condizionale» dit ce qui arriverait, comme «amerei». Ici, il faut un autre mode.'
g4-moods.hint.subjunctive: 'Le «congiuntivo» dit un doute, un espoir ou une condition avec «se». Et ce verbe ?'
g4-moods.hint.imperative: "L'«imperativo» donne un ordre ou un conseil à qui écoute. Ici, il faut un autre mode."
g4-moods.hint.two-parts: 'Coupe la phrase en deux. Quelle partie dit la condition ? Laquelle dit la conséquence ?'
g4-moods.hint.person: "Le mode est bon, mais le verbe va avec un autre sujet. Regarde qui fait l'action."
g4-irregular.title: 'Les verbes irréguliers'
g4-irregular.instruction.build-participle: 'Forme le participe passé avec les syllabes.'
g4-irregular.hint.subject: 'Répète le verbe avec «io», «tu», «lei», «noi», «voi», «loro». Regarde comment il change.'
g4-irregular.hint.other-subject: 'Cette forme va avec un autre sujet. Vérifie la personne et le nombre.'
g4-irregular.hint.other-verb: "C'est un autre verbe, qui lui ressemble seulement. Vérifie le sens."
g4-irregular.hint.participle: 'Le participe va après «ho» ou «sono». Il finit souvent par «-to» ou par «-so».'
g4-irregular.hint.stands-alone: "Cette forme s'utilise seule. Cherche celle qui va après «avere» ou «essere»."
g4-irregular.hint.not-regular: 'Ce verbe est irrégulier. Ajouter la terminaison ne suffit pas : le radical change aussi.'
g4-irregular.hint.which-tense: 'Le futur dit ce qui arrivera. Le «passato remoto» dit un fait fini depuis longtemps.'
g4-irregular.hint.other-tense: 'Cette forme est à un autre temps. Relis quel temps tu dois chercher.'
g4-irregular.hint.same-meaning: 'Pense à ce qui se passe dans la phrase. Quel infinitif dit la même chose ?'
g4-synonyms.title: 'Synonymes et contraires'
g4-synonyms.instruction.sort-pairs: 'Mets chaque paire dans son groupe.'
g4-synonyms.hint.think-opposite: 'Imagine ce que dit le mot. Puis imagine la situation contraire.'
g4-synonyms.hint.swap: "Mets un mot à la place de l'autre dans une phrase. Le sens reste-t-il le même ?"
g4-synonyms.hint.pairs: 'Regarde une paire à la fois. Les deux mots disent la même chose ou le contraire ?'
g4-synonyms.hint.is-similar: 'Ce mot a un sens proche. Toi, tu cherches le sens contraire.'
g4-synonyms.hint.is-opposite: 'Tu as choisi un sens contraire. Toi, tu cherches un sens proche.'
g4-synonyms.hint.unrelated: "Ce mot parle d'autre chose. Relis le mot entre guillemets."
g4-synonyms.hint.context: 'Le mot a plusieurs sens. Regarde de qui ou de quoi parle la phrase.'
g4-synonyms.hint.other-sense: "Ce mot va bien dans d'autres phrases. Ici, le sens est différent."
g4-indirect-objects.title: 'Les compléments indirects'
g4-indirect-objects.instruction.tap-where: 'Touche la partie qui dit où.'
g4-indirect-objects.instruction.tap-when: 'Touche la partie qui dit quand.'
g4-indirect-objects.instruction.tap-whose: 'Touche la partie qui dit de qui.'
g4-indirect-objects.instruction.tap-to-whom: 'Touche la partie qui dit à qui.'
g4-indirect-objects.instruction.tap-with-whom: 'Touche la partie qui dit avec qui.'
g4-indirect-objects.instruction.tap-means: 'Touche le «complemento di mezzo».'
g4-indirect-objects.instruction.tap-cause: 'Touche le «complemento di causa».'
g4-indirect-objects.hint.ask: 'Lis une partie à la fois, avec sa préposition. À quelle question répond-elle ?'
g4-indirect-objects.hint.place: "Le «complemento di luogo» répond à «dove?» (où ?). Regarde si on parle d'un lieu ici."
g4-indirect-objects.hint.time: "Le «complemento di tempo» répond à «quando?» (quand ?). Parle-t-on d'un moment ici ?"
g4-indirect-objects.hint.owner: 'Le «complemento di specificazione» dit de qui est une chose. Regarde la préposition.'
g4-indirect-objects.hint.receiver: "Le «complemento di termine» dit à qui. Regarde si quelqu'un reçoit quelque chose ici."
g4-indirect-objects.hint.company: "Le «complemento di compagnia» dit avec qui. Regarde si on est avec quelqu'un ici."
g4-indirect-objects.hint.means: "Le «complemento di mezzo» dit ce qu'on utilise. Regarde s'il y a un outil ou un moyen."
g4-indirect-objects.hint.cause: 'Le «complemento di causa» répond à «perché?» (pourquoi ?). Y a-t-il une raison ici ?'
g4-indirect-objects.hint.other-question: 'Ces mots répondent à une autre question. Relis ce que tu dois chercher.'
g4-attributes.title: "L'épithète («attributo»)"
g4-attributes.instruction.tap-attribute: "Touche l'épithète («attributo»)."
g4-attributes.instruction.tap-predicative: 'Touche le «nome del predicato».'
g4-attributes.hint.find-adjective: "Trouve les noms de la phrase. Puis cherche l'adjectif qui accompagne l'un d'eux."
g4-attributes.hint.is-noun: "Ce mot est un nom. L'«attributo» est l'adjectif qui accompagne un nom."
g4-attributes.hint.is-verb: 'Ce mot est un verbe et fait partie du prédicat. Cherche un adjectif.'
g4-attributes.hint.which-noun: "Trouve le nom que l'adjectif accompagne. Quelle est la fonction de ce nom dans la phrase ?"
g4-attributes.hint.subject-check: "Trouve le verbe et demande qui fait l'action. L'adjectif accompagne-t-il bien ce nom ?"
g4-attributes.hint.remove: "Enlève l'adjectif. Si la phrase devient incomplète, il faisait partie du prédicat."
g4-attributes.hint.with-essere: 'Le «nome del predicato» complète le verbe «essere». Regarde où est chaque adjectif.'
g4-attributes.hint.with-noun: "L'«attributo» accompagne un nom. Regarde si un adjectif complète le verbe «essere»."
g4-appositives.title: "L'apposition"
g4-appositives.instruction.tap-apposition: 'Touche le nom qui est en apposition.'
g4-appositives.instruction.tap-apposition-phrase: "Touche le groupe de mots avec l'apposition."
g4-appositives.instruction.tap-attribute: "Touche l'épithète («attributo»)."
g4-appositives.hint.two-nouns: "Cherche deux noms voisins qui désignent la même personne ou chose. L'un explique l'autre."
g4-appositives.hint.proper-name: "Ce nom est celui qu'on explique. Cherche le nom qui dit qui c'est ou ce que c'est."
g4-appositives.hint.is-verb: "Ici, il y a un verbe, qui est le prédicat. L'apposition, elle, est un nom."
g4-appositives.hint.other-thing: "L'apposition et le nom à côté désignent la même personne ou chose. Est-ce le cas ici ?"
g4-appositives.hint.commas: 'Regarde les virgules. Cherche les mots qui expliquent mieux le nom placé avant.'
g4-appositives.hint.noun-or-adjective: 'Regarde le mot qui accompagne le nom. Est-ce un autre nom ou un adjectif ?'
g4-appositives.hint.attribute: "L'«attributo» est un adjectif : il dit comment. Quel mot dit qui c'est ou ce que c'est ?"
g4-appositives.hint.apposition: "L'apposition est un nom : elle dit qui c'est ou ce que c'est. Quel mot dit comment c'est ?"
g5-relative.title: 'Les pronoms relatifs'
g5-relative.instruction.tap-replaced-noun: 'Touche le nom remplacé par «che».'
g5-relative.instruction.join-with-relative: 'Touche la phrase qui relie bien les deux.'
g5-relative.instruction.name-che: 'Quelle est la nature de «che» dans cette phrase ?'
g5-relative.instruction.sort-che: 'Mets chaque «che» dans son groupe.'
g5-relative.hint.look-back: "Trouve «che». Le nom qu'il remplace vient avant, en général tout près."
g5-relative.hint.other-noun: 'Lis «che» et les mots juste après. De qui ou de quoi parlent-ils ?'
g5-relative.hint.no-repeat: 'Le pronom prend la place du nom : on ne répète pas ce nom.'
g5-relative.hint.preposition: 'Regarde le nom à remplacer : avec son verbe, faut-il «a», «di», «in», «con», «su» ?'
g5-relative.hint.che-alone: 'On utilise le pronom «che» quand il ne faut pas de préposition. En faut-il une ici ?'
g5-relative.hint.cui-preposition: "«Cui» s'utilise si le verbe demande une préposition, comme «a» ou «di». Est-ce le cas ici ?"
g5-relative.hint.try-quale: "Si «che» peut devenir «il quale», «la quale», «i quali» ou «le quali», c'est un pronom."
g5-relative.hint.noun-or-verb: 'Le pronom «che» remplace un nom. La conjonction complète des verbes comme «dire».'
g5-interrogative.title: 'Pronoms interrogatifs et exclamatifs'
g5-interrogative.instruction.name-pronoun-kind: 'Quelle sorte de pronom y a-t-il dans la phrase ?'
g5-interrogative.instruction.tap-interrogative: 'Touche le pronom interrogatif.'
g5-interrogative.instruction.complete-question: 'Complète la question qui va avec la réponse.'
g5-interrogative.instruction.choose-question: 'Touche la question qui va avec cette réponse.'
g5-interrogative.instruction.name-first-word: 'Quelle est la nature du premier mot de la phrase ?'
g5-interrogative.instruction.sort-by-first-word: 'Trie les phrases selon leur premier mot.'
g5-interrogative.hint.end-mark: 'Regarde le signe à la fin. La phrase demande quelque chose ou montre une émotion ?'
g5-interrogative.hint.asks-or-exclaims: 'Une question finit par «?» et attend une réponse. Une exclamation finit par «!».'
g5-interrogative.hint.unknown: "Cherche le mot qui remplace ce qu'on veut savoir."
g5-interrogative.hint.read-reply: 'Lis la réponse : dit-elle une personne, une chose, une quantité ou un choix ?'
g5-interrogative.hint.person-or-thing: '«Chi» demande une personne. «Che cosa» demande une chose ou une action.'
g5-interrogative.hint.amount-or-choice: '«Quanto» et «quanti» demandent une quantité. «Quale» et «quali» demandent de choisir.'
g5-interrogative.hint.next-word: "Regarde le mot qui fait la question ou l'exclamation. Y a-t-il un nom juste après ?"
g5-interrogative.hint.alone-or-with-noun: "L'adjectif accompagne un nom. Le pronom est seul, à la place du nom."
g5-non-finite.title: 'Les modes impersonnels'
g5-non-finite.instruction.name-mood: 'Touche le mode du verbe entre guillemets.'
g5-non-finite.instruction.name-mood-and-tense: 'Touche le mode et le temps du verbe.'
g5-non-finite.instruction.tap-infinitive: "Touche le verbe à l'infinitif."
g5-non-finite.instruction.tap-gerund: 'Touche le verbe au «gerundio».'
g5-non-finite.instruction.tap-participle: 'Touche le participe.'
g5-non-finite.instruction.sort-verbs: 'Mets chaque verbe dans son groupe.'
g5-non-finite.hint.ending: 'Regarde les dernières lettres du verbe : elles changent pour chaque mode impersonnel.'
g5-non-finite.hint.infinitive: "L'«infinito presente» finit par «-are», «-ere» ou «-ire»."
g5-non-finite.hint.gerund: 'Le «gerundio presente» finit par «-ando» ou «-endo».'
g5-non-finite.hint.participle: 'Le «participio passato» finit souvent par «-ato», «-uto», «-ito» et peut suivre «ho».'
g5-non-finite.hint.verb-before: "«Avere» va avec le participe, «stare» avec le «gerundio», «dovere» avec l'infinitif."
g5-non-finite.hint.has-person: "Ce verbe a une personne, comme «io» ou «noi». Les modes impersonnels n'en ont pas."
g5-non-finite.hint.count-words: 'Pour le temps, compte les mots du verbe. Pour le mode, regarde la fin du premier.'
g5-non-finite.hint.one-or-two: "L'infinitif et le «gerundio» ont un mot au présent et deux mots au passé."
g5-non-finite.hint.auxiliary: "Regarde l'auxiliaire. Infinitif : «avere», «essere». «Gerundio» : «avendo», «essendo»."
g5-voice.title: 'Voix active et voix passive'
g5-voice.instruction.subject-role: "Le sujet fait l'action («compie») ou la subit («subisce») ?"
g5-voice.instruction.tap-doer: "Touche qui fait l'action."
g5-voice.instruction.choose-passive: 'Touche la même phrase à la voix passive.'
g5-voice.instruction.complete-passive: 'Complète avec le présent passif.'
g5-voice.instruction.name-voice: 'La phrase est-elle active ou passive ?'
g5-voice.hint.find-subject: "Trouve le sujet. Fait-il l'action, ou est-ce quelqu'un d'autre qui la fait ?"
g5-voice.hint.who-acts: "Imagine la scène : qui fait l'action ? Au passif, on le trouve après «da», «dal», «dalla»."
g5-voice.hint.build-passive: "Le sujet reçoit l'action. Utilise «essere» au présent et accorde le participe."
g5-voice.hint.same-tense: 'Le temps reste le présent : il faut «è» ou «sono», avec un seul participe.'
g5-voice.hint.agreement: "«Essere» et le participe s'accordent avec le sujet : regarde le genre et le nombre."
g5-voice.hint.same-doer: "Le sens ne doit pas changer : celui qui fait l'action va après «da»."
g5-voice.hint.turn-around: "Essaie d'inverser la phrase : ce qui vient après «da» fait-il vraiment l'action ?"
g5-voice.hint.essere-not-enough: "«Essere» ne suffit pas : la phrase est passive seulement si le sujet subit l'action."
g5-reported-speech.title: 'Discours direct et indirect'
g5-reported-speech.instruction.name-speech: 'Le discours est-il direct ou indirect ?'
g5-reported-speech.instruction.complete-indirect: 'Complète le même discours à la forme indirecte.'
g5-reported-speech.instruction.choose-indirect: 'Touche le même discours à la forme indirecte.'
g5-reported-speech.instruction.choose-direct: 'Touche le même discours à la forme directe.'
g5-reported-speech.hint.exact-words: "Regarde si ce sont les mots exacts de la personne qui parle, ou si quelqu'un les raconte."
g5-reported-speech.hint.quotes: 'Le discours direct a des guillemets. Le discours indirect utilise «che», «di» ou «se».'
g5-reported-speech.hint.who-is-it: 'Demande-toi qui parle, et de qui. Le sens doit rester le même.'
g5-reported-speech.hint.person: 'Au discours indirect, «io», «tu» et «noi» deviennent souvent «lui», «lei» et «loro».'
g5-reported-speech.hint.number: "Parle-t-on d'une seule personne ou de plusieurs ? Vérifie le singulier et le pluriel."
g5-reported-speech.hint.shift-back: 'Avec un verbe comme «disse», on raconte au passé. Vérifie le temps et la personne.'
g5-reported-speech.hint.same-moment: 'Après «disse», le présent devient «imperfetto» : «canto» devient «cantava».'
g5-reported-speech.hint.before-or-after: 'Un fait déjà arrivé demande «aveva» ou «era». Un fait futur, «avrebbe» ou «sarebbe».'
g5-word-families.title: 'Les familles de mots'
g5-word-families.instruction.choose-base: 'Touche le mot de base.'
g5-word-families.instruction.choose-outsider: "Touche le mot d'une autre famille."
g5-word-families.instruction.choose-relative: 'Touche le mot de la même famille.'
g5-word-families.instruction.tap-family: 'Touche les deux mots de la même famille.'
g5-word-families.instruction.sort-families: 'Mets chaque mot dans sa famille.'
g5-word-families.hint.find-root: "Cherche le radical : c'est le morceau qui reste pareil dans toute la famille."
g5-word-families.hint.derived: "Ce mot a un morceau ajouté. Le mot de base est celui d'où il vient."
g5-word-families.hint.same-topic: 'Parler de choses proches ne suffit pas. Dans une famille, il faut aussi le même radical.'
g5-word-families.hint.has-root: "Ce mot a le même radical que d'autres. Compare les lettres une par une."
g5-word-families.hint.explain: 'Vérifie deux choses : le radical est-il le même ? Le sens est-il lié ?'
g5-word-families.hint.look-alike: 'Des lettres qui se ressemblent ne suffisent pas. Le sens aussi doit être lié.'
g5-word-families.hint.linked: 'Ce mot a un sens lié. Cherche celui qui a seulement des lettres qui se ressemblent.'
g5-prefixes.title: 'Les préfixes'
g5-prefixes.instruction.choose-prefix: 'Touche le préfixe du mot.'
g5-prefixes.instruction.tap-prefixed: 'Touche le mot qui a un préfixe.'
g5-prefixes.instruction.gap-opposite: 'Forme le contraire avec le bon préfixe.'
g5-prefixes.instruction.choose-opposite-prefix: 'Touche le préfixe qui forme le contraire.'
g5-prefixes.hint.remove-start: 'Enlève le morceau du début. Reste-t-il un mot entier, avec un sens lié ?'
g5-prefixes.hint.not-prefix: "Les premières lettres sont un préfixe seulement s'il reste un mot avec un sens lié."
g5-prefixes.hint.meaning: 'Pense au sens : de nouveau, avant ou le contraire ?'
g5-prefixes.hint.again: '«Ri-» veut dire de nouveau : il indique une action qui se répète.'
g5-prefixes.hint.before: "«Pre-» veut dire avant : il indique quelque chose qui arrive à l'avance."
g5-prefixes.hint.opposite: '«Dis-» et «s-» forment le contraire du mot de base.'
g5-prefixes.hint.first-letter: "Regarde la première lettre du mot de base : le préfixe dépend d'elle."
g5-prefixes.hint.in-changes: '«In-» devient «im-» devant M, P et B, «il-» devant L, «ir-» devant R.'
g5-suffixes.title: 'Les suffixes'
g5-suffixes.instruction.gap-suffix: 'Mets le bon suffixe dans la case.'
g5-suffixes.instruction.choose-suffix: 'Touche le suffixe du mot.'
g5-suffixes.instruction.tap-job: 'Touche le métier formé avec un suffixe.'
g5-suffixes.hint.find-base: 'Trouve le radical du mot de base. Le suffixe est le morceau qui vient après.'
g5-suffixes.hint.root-whole: "Enlève la dernière voyelle du mot de base : il reste le radical. Qu'y a-t-il après ?"
g5-suffixes.hint.person-or-place: 'Demande-toi ce que désigne le mot : une personne qui travaille, une chose ou un lieu ?'
g5-suffixes.hint.person: '«-aio», «-ista» et «-iere» désignent souvent la personne qui fait un métier.'
g5-suffixes.hint.place: '«-eria» désigne souvent un lieu, comme un magasin ou un atelier.'
g5-suffixes.hint.which-class: 'Demande-toi quel mot il faut : un nom, un adjectif, un verbe ou un adverbe ?'
g5-suffixes.hint.noun-or-adjective: '«-ezza», «-ità» et «-zione» forment des noms. «-oso», «-ale» et «-bile», des adjectifs.'
g5-suffixes.hint.verb-or-adverb: '«-are» et «-ire» forment des verbes. «-mente» forme des adverbes, qui disent comment.'
g5-grammar-analysis.title: "L'analyse grammaticale"
g5-grammar-analysis.instruction.name-class: 'Quelle est la nature du mot entre guillemets ?'
g5-grammar-analysis.instruction.tap-the-adverb: "Touche l'adverbe."
g5-grammar-analysis.instruction.tap-the-pronoun: 'Touche le pronom.'
g5-grammar-analysis.instruction.tap-the-adjective: "Touche l'adjectif."
g5-grammar-analysis.instruction.tap-the-conjunction: 'Touche la conjonction.'
g5-grammar-analysis.instruction.tap-the-verb: 'Touche le verbe.'
g5-grammar-analysis.instruction.name-gender-number: 'Touche le genre et le nombre du nom entre guillemets.'
g5-grammar-analysis.instruction.name-verb-tense: 'Touche le temps du verbe entre guillemets.'
g5-grammar-analysis.instruction.name-verb-person: 'Touche la personne du verbe entre guillemets.'
g5-grammar-analysis.instruction.tap-feminine-plural: 'Touche le nom féminin pluriel.'
g5-grammar-analysis.instruction.tap-future-verb: 'Touche le verbe au futur.'
g5-grammar-analysis.instruction.choose-analysis: "Touche l'analyse de la partie entre guillemets."
g5-grammar-analysis.hint.word-job: 'Regarde ce que fait le mot dans la phrase : il nomme, décrit, relie, dit une action ?'
g5-grammar-analysis.hint.noun-or-verb: 'Un nom peut avoir un article. Un verbe change avec la personne et le temps.'
g5-grammar-analysis.hint.adjective-or-adverb: "L'adjectif s'accorde avec un nom. L'adverbe dit comment, où, quand ou combien."
g5-grammar-analysis.hint.with-or-instead: 'Les articles et les adjectifs accompagnent un nom. Le pronom remplace le nom.'
g5-grammar-analysis.hint.small-words: 'La préposition introduit un complément. La conjonction relie des mots ou des phrases.'
g5-grammar-analysis.hint.gender-number: "Regarde l'article et les mots voisins : masculin ou féminin ? Singulier ou pluriel ?"
g5-grammar-analysis.hint.verb-form: "Regarde la fin du verbe et s'il a un auxiliaire. Qui fait l'action ? Quand ?"
g5-grammar-analysis.hint.each-part: 'Vérifie un morceau à la fois : ce que fait le mot et quelle forme il a.'
g5-logical-analysis.title: "L'analyse des fonctions"
g5-logical-analysis.instruction.tap-the-subject: 'Touche le sujet.'
g5-logical-analysis.instruction.choose-implied-subject: 'Touche le sujet sous-entendu.'
g5-logical-analysis.instruction.name-predicate: 'Le prédicat est-il verbal ou nominal ?'
g5-logical-analysis.instruction.name-role: 'Quelle est la fonction de la partie entre guillemets ?'
g5-logical-analysis.instruction.tap-the-object: "Touche le complément d'objet direct («complemento oggetto»)."
g5-logical-analysis.instruction.tap-the-recipient: 'Touche le «complemento di termine».'
g5-logical-analysis.instruction.tap-the-means: 'Touche le «complemento di mezzo».'
g5-logical-analysis.hint.verb-first: "Trouve le verbe. Le sujet s'accorde avec le verbe, même quand il n'est pas écrit."
g5-logical-analysis.hint.verb-person: "Essaie «io», «tu», «lui», «noi», «voi», «loro» devant le verbe. Lequel s'accorde ?"
g5-logical-analysis.hint.subject-or-object: "Le sujet s'accorde avec le verbe. L'objet («oggetto») reçoit l'action, sans préposition."
g5-logical-analysis.hint.predicate-says: "Le prédicat dit ce que fait le sujet, où il est ? Ou bien comment il est, ce qu'il est ?"
g5-logical-analysis.hint.essere-test: 'Nominal : «essere» plus un adjectif ou un nom. Verbal : une action ou bien «trovarsi».'
g5-logical-analysis.hint.ask-question: 'À quelle question répond-on : qui, à qui, de qui, avec quoi, où, quand, pourquoi ?'
g5-logical-analysis.hint.where-when-why: '«Luogo» dit où. «Tempo» dit quand. «Causa» dit pour quelle raison.'
g5-logical-analysis.hint.which-link: '«Termine», à qui ? «Specificazione», de qui ? «Compagnia», avec qui ? «Mezzo», avec quoi ?'
