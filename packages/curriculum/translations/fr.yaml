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
g1-alphabet.hint.same-name: 'La majuscule et la minuscule ont le même nom. Touche les lettres et écoute leurs noms.'
g1-alphabet.hint.look-alike: 'Des lettres se ressemblent, mais leurs noms sont différents. Touche-les et écoute.'
g1-alphabet.hint.recite: "Dis l'alphabet italien et suis la rangée du doigt. Quelle lettre dis-tu sur la case ?"
g1-alphabet.hint.too-early: "Cette lettre vient trop tôt. Dis l'alphabet italien et va un peu plus loin."
g1-alphabet.hint.too-late: "Cette lettre vient trop tard. Dis l'alphabet italien et arrête-toi un peu avant."
g1-alphabet.hint.compare-names: 'Dis le nom des deux lettres. Est-ce le même nom ou deux noms différents ?'
g1-alphabet.hint.count-curves: 'Compte les courbes de chaque lettre. Les lettres identiques en ont le même nombre.'
g1-alphabet.hint.first-letter: 'Regarde seulement la première lettre de chaque mot. Compare-la aux lettres des groupes.'
g1-alphabet.hint.trace-first: 'Suis du doigt la première lettre du mot. Quel groupe a la même lettre ?'
g1-alphabet.hint.scan-word: 'Regarde la lettre à chercher. Compare-la à toutes les lettres du mot.'
g1-alphabet.hint.recite-to-t: "Dis lentement l'alphabet italien jusqu'à «T». Quelle lettre as-tu dite juste avant ?"
g1-alphabet.hint.recite-after: "Dis l'alphabet italien jusqu'à la lettre de la question. Puis avance d'une lettre."
g1-alphabet.hint.recite-before: "Dis l'alphabet italien jusqu'à la lettre de la question. Laquelle as-tu dite juste avant ?"
g1-alphabet.hint.count-lines: 'Compte tous les traits de chaque lettre, même ceux qui sont penchés.'
g1-vowels.title: 'Les voyelles'
g1-vowels.instruction.first-vowel: 'Touche la voyelle qui commence le mot.'
g1-vowels.instruction.last-vowel: 'Touche la voyelle qui termine le mot.'
g1-vowels.instruction.gap-vowel: 'Mets la bonne voyelle dans la case.'
g1-vowels.instruction.missing-vowel: 'Touche la voyelle qui manque.'
g1-vowels.hint.first-sound: 'Dis le mot lentement. Fais durer le premier son et écoute-le.'
g1-vowels.hint.last-sound: 'Dis le mot lentement. Fais durer le dernier son et écoute-le.'
g1-vowels.hint.inner-sound: 'Dis le mot en suivant les lettres du doigt. Sur la case, allonge le son.'
g1-vowels.hint.chose-a: "C'est le «A» : on le dit avec la bouche bien ouverte. Écoute encore le mot."
g1-vowels.hint.chose-e: "C'est le «E» : on le dit avec la bouche à moitié ouverte. Écoute encore le mot."
g1-vowels.hint.chose-i: "C'est le «I» : on le dit avec la bouche qui sourit. Écoute encore le mot."
g1-vowels.hint.chose-o: "C'est le «O» : on le dit avec la bouche ronde. Écoute encore le mot."
g1-vowels.hint.chose-u: "C'est le «U» : on le dit avec les lèvres en avant. Écoute encore le mot."
g1-vowels.hint.not-first: 'Cette voyelle est dans le mot, mais pas au début. Écoute seulement le premier son.'
g1-vowels.hint.not-last: 'Cette voyelle est dans le mot, mais pas à la fin. Écoute seulement le dernier son.'
g1-vowels.hint.elsewhere: "Cette voyelle est à un autre endroit. Dis le mot lentement et arrête-toi sur l'espace."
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
g1-consonants.hint.voiced: 'Avec «B», «D» et «V», la gorge vibre. Touche-la et dis juste le premier son, sans voyelle.'
g1-consonants.hint.voiceless: 'Avec «P», «T» et «F», la gorge ne vibre pas. Touche ta gorge et dis le premier son.'
g1-consonants.hint.throat: 'Mets une main sur ta gorge. Dis seulement le premier son, sans voyelle : ta gorge vibre ?'
g1-consonants.hint.mouth-and-throat: 'Dis seulement le premier son, sans voyelle. Comment bouge ta bouche ? Ta gorge vibre ?'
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
g1-syllables.hint.first-part: 'Dis le mot en morceaux. Puis écoute les syllabes : laquelle sonne comme le premier morceau ?'
g1-syllables.hint.last-part: 'Dis le mot en morceaux. Puis écoute les syllabes : laquelle sonne comme le dernier morceau ?'
g1-syllables.hint.every-sound: 'Dis le mot en morceaux. Cherche les syllabes avec les mêmes sons, dans le même ordre.'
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
g1-nouns.hint.animal: "Un animal est vivant : il mange et grandit. Mais ce n'est pas une personne."
g1-nouns.hint.thing: "Une chose n'est pas vivante : elle ne mange pas et ne grandit pas."
g1-nouns.hint.person: 'Une personne est un être humain, comme toi. Elle peut être grande ou petite.'
g1-nouns.hint.find-noun: 'Écoute un mot à la fois. Désigne-t-il une personne, un animal ou une chose ?'
g1-nouns.hint.action: "Ce mot dit ce qu'on fait. Un nom désigne des personnes, des animaux ou des choses."
g1-nouns.hint.small-word: 'Seul, ce petit mot ne désigne ni personne, ni animal, ni chose. Écoute les autres.'
g1-nouns.hint.animal-not-thing: "Un animal est vivant : il mange et grandit. Une chose, elle, n'est pas vivante."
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
g1-plural.hint.like-o: 'Ce nom change comme «un dado» et «tanti dadi». Écoute la dernière lettre.'
g1-plural.hint.like-a: 'Ce nom change comme «una rana» et «tante rane». Écoute la dernière lettre.'
g1-plural.hint.like-e: 'Ce nom change comme «un dente» et «tanti denti». Écoute la dernière lettre.'
g1-plural.hint.count-each: 'Regarde un nom à la fois et compte ses images. Y en a-t-il une seule ou plusieurs ?'
g1-plural.hint.o-or-a: "Écoute la fin du nom. S'il y en a plusieurs, «O» devient «I» et «A» devient «E»."
g1-plural.hint.which-model: 'Le nom finit-il comme «dado», «rana» ou «dente» ? Il change de la même façon.'
g1-plural.hint.just-one: 'Maintenant, il y a une seule image. Dis son nom en italien et écoute la dernière lettre.'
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
g1-articles.hint.try-nouns: "Écoute l'article et essaie-le devant chaque nom. Fais attention à la dernière lettre."
g1-verbs.title: 'Les actions'
g1-verbs.instruction.pictured-action: "Touche l'action que tu vois sur l'image."
g1-verbs.instruction.gap-action: 'Mets la bonne action dans la case.'
g1-verbs.instruction.tap-action: 'Touche le mot qui dit une action.'
g1-verbs.hint.look: "Regarde bien l'image. Fais les mêmes gestes : que fais-tu ?"
g1-verbs.hint.mime: "Fais semblant de faire l'action que tu as choisie. Est-ce la même que sur l'image ?"
g1-verbs.hint.use: "Imagine que tu tiens ce que tu vois sur l'image. Qu'en fais-tu ?"
g1-verbs.hint.other-tool: "Pour cette action, il faut une autre chose. Regarde l'image : à quoi ça sert ?"
g1-verbs.hint.can-do: "Écoute un mot à la fois. Une action dit ce qu'on fait."
g1-verbs.hint.noun: "Un nom désigne une personne, un animal ou une chose. Une action dit ce qu'on fait."
g1-verbs.hint.is-action: "Essaie de dire «io posso» avant chaque mot. Si la phrase a un sens, c'est une action."
g1-verbs.hint.small-word: "Ce petit mot est devant un nom. Cherche le mot qui dit ce qu'on fait."
g1-verbs.hint.face: "Regarde bien l'image. Fais la même tête : qu'es-tu en train de faire ?"
g2-proper-nouns.title: 'Noms communs et noms propres'
g2-proper-nouns.instruction.tap-proper: 'Touche le nom propre.'
g2-proper-nouns.instruction.tap-two-proper: 'Touche les deux noms propres.'
g2-proper-nouns.instruction.tap-common: 'Touche le nom commun.'
g2-proper-nouns.instruction.tap-missing-capital: 'Touche le mot où il manque la majuscule.'
g2-proper-nouns.instruction.tap-two-missing-capitals: 'Il manque la majuscule à deux mots : touche-les.'
g2-proper-nouns.hint.find-proper: "Le nom propre dit comment s'appelle quelqu'un ou un lieu. Il prend une majuscule."
g2-proper-nouns.hint.find-common: 'Le nom commun vaut pour plusieurs de la même sorte. Dis-le avec «un» ou «una».'
g2-proper-nouns.hint.which-kind: "Demande-toi : ce nom vaut pour plusieurs, ou il dit comment s'appelle un seul ?"
g2-proper-nouns.hint.is-common: "Ce nom vaut pour plusieurs de la même sorte. Il ne dit pas comment s'appelle un seul."
g2-proper-nouns.hint.is-proper: "Ce nom dit comment s'appelle quelqu'un ou un lieu précis."
g2-proper-nouns.hint.first-word: "Toute phrase commence par une majuscule. Le premier mot n'est pas toujours un nom propre."
g2-proper-nouns.hint.is-action: 'Ce mot dit une action. Toi, cherche un nom.'
g2-proper-nouns.hint.needs-capital: "Dans la phrase, les noms propres ont une majuscule. Regarde quelle sorte de nom c'est."
g2-proper-nouns.hint.not-noun: "Ce petit mot n'est pas un nom. Un nom désigne une personne, un animal, une chose ou un lieu."
g2-proper-nouns.hint.has-capital: 'Ce mot a déjà une majuscule. Cherche un nom propre écrit avec une minuscule.'
g2-proper-nouns.hint.names-one: "Un nom propre dit comment s'appelle une personne, un animal ou un lieu précis."
g2-proper-nouns.hint.small-for: 'Les noms communs ont une minuscule. Mais ce nom vaut-il pour plusieurs de la même sorte ?'
g2-proper-nouns.hint.capital-for: "Les noms propres ont une majuscule. Mais ce nom dit-il comment s'appelle un seul ?"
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
g2-gender.hint.try-article: 'Essaie de dire «il» puis «la» devant chaque nom. Quel article convient ?'
g2-gender.hint.many: 'Ce nom en désigne plusieurs. Cherche la paire : un seul masculin et un seul féminin.'
g2-gender.hint.each-ending: 'Regarde la dernière lettre de chaque nom. «Gatto» est masculin, «gatta» est féminin.'
g2-gender.hint.each-article: "Essaie chaque article devant «gatta». S'il convient, il est féminin, sinon masculin."
g2-gender.hint.article-un: "Regarde l'article. Est-il comme dans «un gatto» ou comme dans «una gatta» ?"
g2-gender.hint.article-first: "L'article dit si c'est lui ou elle. Essaie de le dire devant chaque nom."
g2-articles.title: 'Les articles'
g2-articles.instruction.gap-article: 'Mets le bon article dans la case.'
g2-articles.instruction.gap-definite: "Mets l'article défini dans la case."
g2-articles.instruction.gap-indefinite: "Mets l'article indéfini dans la case."
g2-articles.hint.look-at-noun: 'Regarde le nom italien : comment commence-t-il ? Masculin ou féminin ? Un seul ou plusieurs ?'
g2-articles.hint.special-start: "Regarde le début du nom : avec Z, GN ou S plus consonne, l'article masculin change."
g2-articles.hint.plain-start: '«Lo» et «uno» vont devant Z, GN ou S plus consonne. Comment commence le nom ?'
g2-articles.hint.vowel-start: "L'article dépend du début du nom. Est-ce une voyelle ou une consonne ?"
g2-articles.hint.number: "L'article s'accorde avec le nom. Regarde le nom : un seul ou plusieurs ?"
g2-articles.hint.gender: "L'article s'accorde avec le nom. Regarde le nom italien : masculin ou féminin ?"
g2-articles.hint.which-kind: "Le «determinativo» désigne une chose précise. L'«indeterminativo», n'importe laquelle."
g2-articles.hint.other-kind: "Regarde le début de l'article : seuls les indéfinis («indeterminativi») commencent par U."
g2-articles.hint.gli-start: '«Gli» va devant une voyelle, Z, GN ou S plus consonne. Comment commence ce nom ?'
g2-articles.hint.find-special: 'Cherche un nom masculin qui commence par Z, GN ou S plus consonne.'
g2-articles.hint.find-for-gli: 'Cherche un nom masculin qui commence par une voyelle, Z, GN ou S plus consonne.'
g2-articles.hint.find-vowel: 'Cherche un nom singulier qui commence par une voyelle.'
g2-articles.hint.plural-ending: 'Ce nom finit par I : il est au pluriel. Cherche un nom singulier.'
g2-articles.hint.find-plain: 'Cherche un nom masculin. Écarte ceux qui commencent par Z, GN ou S plus consonne.'
g2-articles.hint.find-feminine: 'Regarde la fin de chaque nom. Cherche le féminin qui désigne une seule chose.'
g2-articles.hint.gender-first: "Le nom italien est-il masculin ou féminin ? S'il est masculin, regarde son début."
g2-articles.hint.definite-start: "Écarte l'article qui commence par U. Puis regarde le début du nom."
g2-articles.hint.indefinite-start: "L'article doit commencer par U. Puis regarde le début du nom."
g2-articles.hint.indefinite-gender: "L'article doit commencer par U. Le nom italien est-il masculin ou féminin ?"
g2-articles.hint.definite-number: "Écarte l'article qui commence par U. Puis regarde le nom : un seul ou plusieurs ?"
g2-articles.hint.first-letters: 'Regarde comment le nom commence. Puis essaie de le dire avec chaque article.'
g2-adjectives.title: 'Les adjectifs qualificatifs'
g2-adjectives.instruction.choose-quality: "Touche le mot qui dit comment c'est."
g2-adjectives.instruction.tap-adjective: "Touche l'adjectif."
g2-adjectives.instruction.tap-two-adjectives: 'Touche les deux adjectifs.'
g2-adjectives.hint.find-quality: "Cherche une qualité, comme la couleur, la forme, la taille, le goût ou l'odeur."
g2-adjectives.hint.ask-how: 'Trouve le nom. Puis demande-toi : comment est-il ? Ou bien : comment sont-ils ?'
g2-adjectives.hint.is-noun: 'Ce mot est un nom : il dit qui ou quoi. Toi, cherche une qualité.'
g2-adjectives.hint.is-action: 'Ce mot dit une action. Toi, cherche une qualité.'
g2-adjectives.hint.opposite: "Cette qualité dit le contraire. Regarde l'image : comment est-ce en vrai ?"
g2-adjectives.hint.agree: "Regarde le nom et son article. L'adjectif doit s'accorder avec eux."
g2-adjectives.hint.gender: 'Regarde le nom italien et son article : est-il masculin ou féminin ?'
g2-adjectives.hint.number: 'Regarde le nom et son article : un seul ou plusieurs ?'
g2-adjectives.hint.noun-or-quality: "Le nom désigne une personne, un animal ou une chose. L'adjectif dit comment ils sont."
g2-adjectives.hint.no-quality: "Ce petit mot ne dit pas comment est quelqu'un ou quelque chose. Cherche une qualité."
g2-adjectives.hint.like-grande: 'Cet adjectif est comme «grande» : il finit par E seulement au singulier.'
g2-adjectives.hint.try-both: "Regarde l'image et essaie les deux mots. Avec lequel la phrase est-elle vraie ?"
g2-adjectives.hint.two-nouns: "Ici, il y a deux noms. Quel mot dit une qualité de l'un des deux ?"
g2-adjectives.hint.two-qualities: 'Trouve le nom et demande-toi : comment est-il ? Deux mots le disent.'
g2-adjectives.hint.article-decides: "Regarde l'article : masculin ou féminin ? Un ou plusieurs ? C'est pareil pour l'adjectif."
g2-adjectives.hint.grande-number: 'Cet adjectif change comme «grande». Le nom avant la case est-il au pluriel ?'
g2-adjectives.hint.try-each: 'Essaie chaque mot dans la phrase. Lequel dit une qualité ?'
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
g2-time.hint.past: 'Le passé dit ce qui est déjà arrivé, comme «ho cantato» ou «cantavo».'
g2-time.hint.present: 'Le présent dit ce qui arrive maintenant, comme «io canto».'
g2-time.hint.future: 'Le futur dit ce qui arrivera plus tard, comme «io canterò».'
g2-time.hint.done-or-not: 'Regarde le verbe. Dit-il une chose déjà arrivée ou une chose qui doit encore arriver ?'
g2-time.hint.yesterday: '«Ieri» va avec ce qui est déjà arrivé. Regarde le verbe : est-ce déjà arrivé ?'
g2-time.hint.tomorrow: "«Domani» n'est pas encore là. Regarde le verbe : cela doit-il encore arriver ?"
g2-time.hint.compare-io: 'Le verbe ressemble à «ieri cantavo» (hier), «adesso canto» (maintenant) ou «domani canterò» (demain) ?'
g2-time.hint.compare-tu: 'Le verbe ressemble à «ieri hai cantato» (hier), «adesso canti» (maintenant) ou «domani canterai» (demain) ?'
g2-time.hint.compare-lei: 'Le verbe ressemble à «ieri rideva» (hier), «adesso ride» (maintenant) ou «domani riderà» (demain) ?'
g2-time.hint.compare-noi: 'Le verbe ressemble à «ieri cantavamo» (hier), «adesso cantiamo» (maintenant) ou «domani canteremo» (demain) ?'
g2-time.hint.compare-loro: 'Le verbe ressemble à «ieri cantavano» (hier), «adesso cantano» (maintenant) ou «domani canteranno» (demain) ?'
g2-time.hint.try-ieri: 'Essaie chaque verbe avec «ieri» (hier). Si cela se dit, il est au passé.'
g2-time.hint.future-ending: 'Regarde comment finit chaque verbe. Le futur a un R vers la fin, comme «canterò».'
g2-time.hint.happening-now: 'Lis un verbe à la fois. Lequel dit une chose qui se passe en ce moment ?'
g2-time.hint.past-or-future: "Cherche le mot qui dit quand. C'est déjà arrivé ou ça va arriver ?"
g2-time.hint.present-or-future: 'Cherche le mot qui dit quand. Ça se passe maintenant ou ça va arriver ?'
g2-time.hint.past-or-present: "Cherche le mot qui dit quand. C'est déjà arrivé ou ça se passe maintenant ?"
g2-essere.title: 'Le verbe «essere»'
g2-essere.instruction.choose-person: 'Touche la personne qui va avec le verbe.'
g2-essere.instruction.tap-essere: 'Touche le verbe «essere».'
g2-essere.hint.who: 'Regarde de qui parle la phrase. Le verbe «essere» change avec la personne.'
g2-essere.hint.sono: "«Io» et «loro» vont avec «sono». La personne et le verbe doivent s'accorder."
g2-essere.hint.sei: "«Tu» va avec «sei». La personne et le verbe doivent s'accorder."
g2-essere.hint.third-person: "«Lui», «lei» ou une seule chose vont avec «è». La personne et le verbe doivent s'accorder."
g2-essere.hint.siamo: "«Noi» va avec «siamo» : cela veut dire moi et d'autres. De qui parle la phrase ?"
g2-essere.hint.siete: "«Voi» va avec «siete» : cela veut dire toi et d'autres. De qui parle la phrase ?"
g2-essere.hint.two-people: 'Ici, il y a deux personnes. Ensemble, sont-elles «noi», «voi» ou «loro» ?'
g2-essere.hint.try-era: 'Dis la phrase avec «era». Là où «era» va bien, il faut le verbe «essere».'
g2-essere.hint.is-verb: "«È» avec l'accent est un verbe. Dis «era» à sa place : la phrase a-t-elle un sens ?"
g2-essere.hint.joins: "«E» sans accent relie, comme dans «pane e burro». Ce n'est pas un verbe."
g2-essere.hint.which-person: "Regarde le verbe. Récite le verbe «essere» à chaque personne, jusqu'à le trouver."
g2-essere.hint.swap-era: 'Mets «era» à la place du mot que tu as touché. La phrase va-t-elle encore ?'
g2-essere.hint.swap-noun: 'Dis «lui», «lei» ou «loro» à la place des deux premiers mots. Puis choisis le verbe.'
g2-essere.hint.era-each-word: 'Essaie «era» à la place de chaque mot. Là où ça marche, tu as trouvé le verbe «essere».'
g2-essere.hint.era-each-gap: "Essaie «era» dans chaque espace. Il faut l'accent seulement là où «era» marche."
g2-avere.title: 'Le verbe «avere»'
g2-avere.instruction.choose-person: 'Touche la personne qui va avec le verbe.'
g2-avere.hint.who: 'Regarde de qui parle la phrase. Le verbe «avere» change avec la personne.'
g2-avere.hint.ho: "«Io» va avec «ho». La personne et le verbe doivent s'accorder."
g2-avere.hint.hai: "«Tu» va avec «hai». La personne et le verbe doivent s'accorder."
g2-avere.hint.ha: '«Lui», «lei» ou une seule chose vont avec «ha». De qui parle la phrase ?'
g2-avere.hint.two-people: 'Ici, il y a deux personnes. Ensemble, sont-elles «noi», «voi» ou «loro» ?'
g2-avere.hint.meaning: "«Essere» dit qui, comment ou bien où est quelqu'un. «Avere» dit ce qu'il possède ou ressent."
g2-avere.hint.essere-means: "Le verbe «essere» dit qui est, comment est ou bien où est quelqu'un ou quelque chose."
g2-avere.hint.avere-means: "Le verbe «avere» dit ce que quelqu'un possède ou ressent, comme la faim ou la soif."
g2-avere.hint.which-person: "Regarde le verbe. Récite le verbe «avere» à chaque personne, jusqu'à le trouver."
g2-avere.hint.age: 'La phrase dit un âge. Pense au verbe que tu utilises pour dire ton âge en italien.'
g2-avere.hint.one-or-many: "Tu as choisi un verbe pour plusieurs personnes. Ici, on parle d'un seul ou de plusieurs ?"
g2-avere.hint.abbiamo: "«Noi» va avec «abbiamo» : cela veut dire moi et d'autres. De qui parle la phrase ?"
g2-avere.hint.avete: "«Voi» va avec «avete» : cela veut dire toi et d'autres. De qui parle la phrase ?"
g2-avere.hint.hanno: '«Loro» va avec «hanno» : les autres, sans toi ni moi. De qui parle la phrase ?'
g2-avere.hint.not-noi: 'Cette forme du verbe va avec «loro». Regarde le premier mot de la phrase.'
g2-avere.hint.swap-noun: 'Dis «lui», «lei» ou «loro» à la place des deux premiers mots. Puis choisis le verbe.'
g2-avere.hint.find-verb: "Regarde le verbe de chaque phrase. Récite «essere» et «avere» jusqu'à le trouver."
g2-avere.hint.quality-or-noun: "Une qualité va avec «essere». Le nom d'une chose que tu ressens va avec «avere»."
g2-avere.hint.ailment: 'La toux vient quand on est malade, comme la fièvre. Quel verbe va avec «la febbre» ?'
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
g2-doubles.hint.by-syllables: 'Dis le mot par syllabes. La même consonne avant et après la pause est une consonne double.'
g2-doubles.hint.two-sounds: 'Dis le mot lentement. Le son du premier espace est-il court ou long ? Et celui du second ?'
g2-doubles.hint.check-single: 'Répète le mot. Là où tu as mis une seule lettre, le son est-il vraiment court ?'
g2-doubles.hint.check-double: 'Répète le mot. Là où tu as mis une consonne double, le son est-il vraiment long ?'
g2-doubles.hint.syllable-end: 'Dis le mot par syllabes. Chaque syllabe finit-elle par une voyelle ou une consonne ?'
g2-doubles.hint.other-word: "Tu as choisi un mot qui a un autre sens. Dis par syllabes celui qu'il faut."
g2-doubles.hint.each-gap: "La consonne double change le sens. Essaie les mots dans un espace, puis dans l'autre."
g2-accents.title: "L'accent"
g2-accents.instruction.tap-accented: 'Touche le mot qui a un accent.'
g2-accents.instruction.tap-missing-accent: "Touche le mot où il manque l'accent."
g2-accents.instruction.gap-endings: 'Complète les deux mots.'
g2-accents.hint.look-for-mark: "Regarde la dernière voyelle de chaque mot. L'accent est un petit signe au-dessus."
g2-accents.hint.no-mark: "Il n'y a pas d'accent sur la dernière voyelle de ce mot."
g2-accents.hint.dot: "Le point sur le I n'est pas un accent. L'accent est un petit trait penché."
g2-accents.hint.stress: "Dis le mot lentement. Si la voix appuie à la fin, comme dans «Perù», il faut l'accent."
g2-accents.hint.stress-earlier: "Ici, la voix n'appuie pas sur la dernière voyelle. Elle appuie avant, comme dans «casa»."
g2-accents.hint.stress-last: 'Écoute la fin du mot. La voix appuie-t-elle là, comme dans «Perù» ?'
g2-accents.hint.meaning: "Remplis un espace à la fois. Que veut dire le mot avec l'accent ? Et sans ?"
g2-accents.hint.copy-mark: 'Regarde la dernière voyelle du mot écrit. Cherche la syllabe exactement pareille.'
g2-accents.hint.one-syllable: "Certains mots d'une syllabe avec deux voyelles prennent l'accent, comme «giù» et «ciò»."
g2-accents.hint.short-word: "Ce petit mot s'écrit toujours sans accent. Écoute les autres mots."
g2-accents.hint.stress-which: 'Dis les mots de plusieurs syllabes. Dans lequel la voix appuie à la fin, comme dans «Perù» ?'
g2-accents.hint.stress-both: "Dis les deux mots à compléter. Si la voix appuie à la fin, il faut l'accent."
g2-accents.hint.try-each: "Essaie chaque mot dans la phrase. S'il a un accent, appuie sur la fin."
g2-accents.hint.read-accented: "Avec l'accent, la voix appuie sur la dernière voyelle. Relis la phrase ainsi : a-t-elle un sens ?"
g2-accents.hint.read-plain: 'Dans ce mot, la voix appuie au début. Relis la phrase ainsi : a-t-elle un sens ?'
g2-accents.hint.drink: "Avec l'accent, c'est une boisson. Sans accent, il désigne une personne."
g2-accents.hint.reply: "Avec l'accent, c'est le contraire de «no». Est-ce le sens dans la phrase ?"
g2-accents.hint.giving: "Avec l'accent, c'est le verbe «dare». Regarde si la phrase a déjà un autre verbe."
g2-accents.hint.place: "Avec l'accent, il indique un lieu. Sans accent, c'est un article devant un nom."
g2-apostrophes.title: "L'apostrophe"
g2-apostrophes.instruction.gap-article: 'Mets le bon article dans la case.'
g2-apostrophes.instruction.choose-apostrophe-noun: 'Touche le nom qui demande une apostrophe devant lui.'
g2-apostrophes.instruction.build-pair: "Forme le nom avec l'article devant."
g2-apostrophes.instruction.build-missing: 'Forme les mots qui manquent.'
g2-apostrophes.hint.first-letter: "Regarde la première lettre du nom. Devant une voyelle, l'article perd une lettre."
g2-apostrophes.hint.consonant: "Ce nom commence par une consonne : l'article ne perd pas de lettre."
g2-apostrophes.hint.vowel: "Ce nom commence par une voyelle. Qu'arrive-t-il à l'article ?"
g2-apostrophes.hint.check-gender: "Regarde la fin du nom. Ici, il faut l'apostrophe seulement s'il est féminin."
g2-apostrophes.hint.masculine: '«Un» sans apostrophe va avec les noms masculins. Regarde la fin du nom.'
g2-apostrophes.hint.feminine: "«Un'» avec l'apostrophe va seulement avec les noms féminins qui commencent par une voyelle."
g2-apostrophes.hint.undo: "Dis en entier les mots avec l'apostrophe. Essaie-les dans les espaces : ont-ils un sens ?"
g2-apostrophes.hint.other-meaning: 'Ce choix a un autre sens. Relis toute la phrase : que veut-elle dire ?'
g2-apostrophes.hint.il-consonant: '«Il» va seulement devant des noms masculins qui commencent par une consonne.'
g2-apostrophes.hint.le-plural: '«Le» va avec les noms au pluriel, comme «le mele». Ici, sont-ils au singulier ou au pluriel ?'
g2-apostrophes.hint.uno-start: '«Uno» va devant Z, GN ou S plus consonne. Comment commencent ces noms ?'
g2-apostrophes.hint.no-verb: "Avec ce mot, la phrase n'a pas de verbe. Relis-la calmement."
g2-apostrophes.hint.extra-verb: "Après l'apostrophe, il y a le verbe «è». Regarde si la question a déjà un autre verbe."
g2-apostrophes.hint.which-mark: 'Ici, le mot a perdu sa fin. Quel signe va à sa place ?'
g2-apostrophes.hint.second-word: "Le mot après l'apostrophe ne change pas. Regarde-le bien dans la question."
g2-apostrophes.hint.try-word: "Essaie chaque mot à la place de «po'» dans «un po' di pane». Lequel a un sens ?"
g2-apostrophes.hint.try-letter: "Essaie chaque lettre à la place de l'apostrophe. Lis les deux mots : est-ce que cela se dit ?"
g2-apostrophes.hint.whole-article: "Avec un nom masculin, l'article entier est «lo». Avec un nom féminin, c'est «la»."
g2-apostrophes.hint.check-each: "Regarde la fin de chaque nom. Ici, il faut l'apostrophe seulement avec les noms féminins."
g2-apostrophes.hint.gender-then-letter: "Masculin ou féminin en italien ? Si un nom est féminin, regarde s'il commence par une voyelle."
g2-apostrophes.hint.try-found: "Essaie «si trova» ou «si trovava». Si cela a un sens, il faut l'apostrophe dans cet espace."
g2-apostrophes.hint.find-verb: "Cherche un verbe après l'espace. S'il n'y en a pas, il faut l'apostrophe et le verbe «è»."
g2-apostrophes.hint.one-or-two: "Relis la phrase. Manque-t-il un seul mot, ou faut-il aussi l'article ?"
g2-apostrophes.hint.has-verb: "Avec l'apostrophe, il y a deux mots, dont un verbe. La phrase a-t-elle déjà un verbe ?"
g2-apostrophes.hint.undo-one: "Dis en entier le mot avec l'apostrophe. Dans quel espace a-t-il du sens ?"
g2-apostrophes.hint.each-meaning: 'Remplis un espace à la fois. Que veut dire chaque choix ?'
g2-punctuation.title: 'La ponctuation'
g2-punctuation.instruction.name-last-mark: 'Touche le nom du dernier signe.'
g2-punctuation.instruction.name-middle-mark: 'Quel signe y a-t-il au milieu de la phrase ?'
g2-punctuation.instruction.choose-mark: 'Touche le bon signe.'
g2-punctuation.instruction.gap-end: 'Termine la phrase avec le bon signe.'
g2-punctuation.instruction.gap-reply: 'Termine la réponse avec le bon signe.'
g2-punctuation.instruction.gap-marks: 'Mets les bons signes dans les cases.'
g2-punctuation.instruction.tap-before-comma: 'Touche le mot après lequel il faut une virgule.'
g2-punctuation.hint.look-at-shape: 'Regarde bien le signe. A-t-il une petite queue ? Sinon, compte les points.'
g2-punctuation.hint.what-it-does: 'La phrase raconte-t-elle quelque chose ou pose-t-elle une question ?'
g2-punctuation.hint.full-stop: 'Le «punto fermo» est un point tout seul. Il termine une phrase qui raconte quelque chose.'
g2-punctuation.hint.question-mark: 'Le «punto interrogativo» a une courbe au-dessus du point. Il termine une question.'
g2-punctuation.hint.exclamation-mark: 'Le «punto esclamativo» a un trait droit au-dessus du point. Il montre une émotion.'
g2-punctuation.hint.comma: 'La «virgola» a une petite queue. Elle sépare les mots, mais ne termine pas la phrase.'
g2-punctuation.hint.colon: "Les «due punti» sont l'un sur l'autre. Ils annoncent une liste ou une explication."
g2-punctuation.hint.list: "Trouve la liste. Les deux-points l'annoncent, la virgule sépare ses mots."
g2-punctuation.hint.list-inside: "Trouve les mots de la liste. Il faut les séparer, s'il n'y a pas déjà «e» entre eux."
g2-punctuation.hint.list-start: "Trouve où commence la liste. Juste avant, il faut le signe qui l'annonce."
g2-punctuation.hint.list-begun: 'Les deux-points se placent avant la liste. Ici, la liste a déjà commencé.'
g2-punctuation.hint.goes-on: 'Le point termine la phrase. Ici, la phrase continue après la case vide.'
g2-punctuation.hint.list-later: 'Ici, la liste commence après le verbe. La virgule va entre deux mots de la liste.'
g2-punctuation.hint.above-dot: "Regarde au-dessus du dernier point. La courbe sert à demander, le trait à s'exclamer."
g2-punctuation.hint.recall-list: 'Pense à une liste écrite. Quel signe se trouve entre deux mots ?'
g2-punctuation.hint.recall-question: 'Pense à une question écrite. Cherche le signe qui la termine.'
g2-punctuation.hint.recall-statement: 'Quel signe termine une phrase qui raconte quelque chose ?'
g2-punctuation.hint.your-aim: 'Veux-tu demander, raconter ou montrer ta joie ? Regarde le dernier signe de chaque phrase.'
g2-punctuation.hint.second-sentence: 'Lis la deuxième phrase. Pose-t-elle une question ou raconte-t-elle quelque chose ?'
g2-punctuation.hint.each-sentence: 'Lis une phrase à la fois. Est-ce une question ou non ?'
g2-punctuation.hint.ask-or-feel: 'La phrase pose-t-elle une question ou montre-t-elle une émotion ?'
g2-punctuation.hint.ended: "Regarde après l'espace. La phrase continue-t-elle ou est-elle finie ?"
g2-punctuation.hint.ask-or-not: 'Veux-tu poser une question ou non ? Regarde le dernier signe de chaque phrase.'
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
g2-subject-predicate.hint.subject-test: "Le sujet fait l'action. Ce mot désigne-t-il une personne, un animal ou une chose ?"
g2-subject-predicate.hint.find-thing: "Trouve l'action et cherche qui la fait. Cela peut aussi être une chose."
g2-subject-predicate.hint.each-card: "Regarde une carte à la fois : dit-elle qui fait l'action, ou dit-elle l'action ?"
g2-subject-predicate.hint.from-where: "Cette partie dit d'où vient quelque chose. Elle ne fait pas l'action."
g2-subject-predicate.hint.predicate-test: 'Le prédicat dit une action. Ces mots disent-ils une action ?'
g3-pronouns.title: 'Les pronoms personnels'
g3-pronouns.instruction.gap-pronoun: 'Mets le bon pronom dans la case.'
g3-pronouns.instruction.replace-noun: 'Mets le pronom qui remplace le nom.'
g3-pronouns.instruction.choose-pronoun: 'Touche le bon pronom.'
g3-pronouns.hint.verb-ending: "Regarde la fin du verbe : elle te dit qui fait l'action."
g3-pronouns.hint.singular: "Tu as choisi une forme au singulier. Vérifie : parle-t-on d'un seul ou de plusieurs ?"
g3-pronouns.hint.plural: "Tu as choisi une forme au pluriel. Vérifie : parle-t-on d'un seul ou de plusieurs ?"
g3-pronouns.hint.person: "Vérifie la personne : est-ce celle qui parle, celle qui écoute ou quelqu'un d'autre ?"
g3-pronouns.hint.gender: 'Le pronom et le nom doivent être tous les deux masculins ou tous les deux féminins.'
g3-pronouns.hint.group: 'Y a-t-il plusieurs personnes ? Celle qui parle y est ? Sinon, celle qui écoute y est ?'
g3-pronouns.hint.replace: 'Trouve le nom italien à remplacer. Singulier ou pluriel ? Masculin ou féminin ?'
g3-pronouns.hint.look-back: 'Regarde le pronom : singulier ou pluriel ? Masculin ou féminin ?'
g3-pronouns.hint.try-verb: 'Dis le verbe avec le pronom choisi. Reste-t-il pareil ou dois-tu le changer ?'
g3-pronouns.hint.speaker-out: 'Ce pronom laisse de côté celui qui parle. Regarde si «io» est dans le groupe.'
g3-pronouns.hint.listener-out: 'Ce pronom laisse de côté celui qui écoute. Regarde si «tu» est dans le groupe.'
g3-pronouns.hint.try-each: 'Essaie chaque pronom devant ces mots. Lequel va avec le verbe ?'
g3-pronouns.hint.noun-only: 'Regarde le nom, pas «miei». Singulier ou pluriel ? Celui qui parle est-il dans le groupe ?'
g3-pronouns.hint.who-gender: "Le nom italien désigne-t-il qui parle, qui écoute ou quelqu'un d'autre ? Masculin ou féminin ?"
g3-pronouns.hint.who-number: "Le nom désigne-t-il qui parle, qui écoute ou quelqu'un d'autre ? Singulier ou pluriel ?"
g3-possessives.title: 'Les adjectifs possessifs'
g3-possessives.instruction.tap-possessive: "Touche l'adjectif possessif."
g3-possessives.instruction.gap-possessive: 'Mets le bon possessif dans la case.'
g3-possessives.hint.whose: "Le possessif dit à qui appartient quelque chose. Demande-toi : c'est à qui ?"
g3-possessives.hint.noun: "Tu as choisi un nom. Cherche l'adjectif qui dit à qui est quelque chose."
g3-possessives.hint.quality: 'Cet adjectif dit comment est une chose. Le possessif, lui, dit à qui elle est.'
g3-possessives.hint.agree: "Regarde le nom italien après l'espace vide. Masculin ou féminin ? Singulier ou pluriel ?"
g3-possessives.hint.gender: 'Regarde le nom qui va avec le possessif : en italien, est-il masculin ou féminin ?'
g3-possessives.hint.number: 'Regarde le nom qui va avec le possessif : est-il singulier ou pluriel ?'
g3-possessives.hint.person: "Regarde qui possède : la personne qui parle, celle qui écoute ou quelqu'un d'autre ?"
g3-possessives.hint.owners: 'Compte qui possède : une seule personne ou plusieurs personnes ?'
g3-possessives.hint.to-me: "«Mi» veut dire «a me» : c'est un pronom. Cherche l'adjectif qui dit à qui est une chose."
g3-possessives.hint.same-gender: 'Le nom italien que tu as choisi est-il masculin ou féminin ? Et le possessif ?'
g3-possessives.hint.same-number: 'Le nom que tu as choisi est-il singulier ou pluriel ? Et le possessif ?'
g3-possessives.hint.group: 'Regarde qui est dans le groupe. La personne qui parle y est ? Et celle qui écoute ?'
g3-possessives.hint.not-name: "Cherche le mot qui dit à qui est quelque chose, mais qui n'est pas un prénom."
g3-possessives.hint.family: 'Le possessif peut dire de qui une personne est parente. Quel mot le dit ?'
g3-possessives.hint.each-word: 'Lis un mot à la fois : dit-il à qui est une chose, ou comment elle est ?'
g3-possessives.hint.try-nouns: "Dis le possessif devant chaque nom. Avec lequel s'accorde-t-il ?"
g3-possessives.hint.who-owns: 'Regarde qui possède : une personne ou plusieurs ? Celle qui parle y est ? Et celle qui écoute ?'
g3-prepositions.title: 'Les prépositions simples'
g3-prepositions.instruction.tap-preposition: 'Touche la préposition.'
g3-prepositions.instruction.tap-prepositions: 'Touche les deux prépositions.'
g3-prepositions.instruction.gap-preposition: 'Mets la bonne préposition dans la case.'
g3-prepositions.hint.link: "La préposition est un mot court qui relie d'autres mots. Elle ne change jamais."
g3-prepositions.hint.article: "L'article accompagne le nom et change avec lui. La préposition ne change jamais."
g3-prepositions.hint.meaning: 'La préposition change le sens. Lis une phrase à la fois : que veut-elle dire ?'
g3-prepositions.hint.di: '«Di» peut dire qui possède une chose ou de quoi on parle. Cherche autre chose.'
g3-prepositions.hint.da: '«Da» peut dire le point de départ ou chez qui tu vas. Cherche autre chose.'
g3-prepositions.hint.con: '«Con» dit avec qui tu es ou quel outil tu utilises. Cherche autre chose.'
g3-prepositions.hint.per: "«Per» peut dire qui reçoit une chose ou la destination d'un voyage. Cherche autre chose."
g3-prepositions.hint.in: '«In» peut dire où tu es ou bien où tu vas. Ici, il faut autre chose.'
g3-prepositions.hint.try-nouns: "Essaie chaque mot avec des noms masculins et féminins. S'il doit changer, c'est un article."
g3-prepositions.hint.noun: 'Ce mot est un nom. Cherche un petit mot qui ne change jamais.'
g3-prepositions.hint.verb: 'Ce mot est un verbe. Cherche un petit mot qui ne change jamais.'
g3-prepositions.hint.two-links: "Cherche deux petits mots qui relient d'autres mots et ne changent jamais."
g3-prepositions.hint.middle-word: 'Regarde le mot au milieu de chaque phrase. Est-ce un article, ou ne change-t-il jamais ?'
g3-prepositions.hint.try-each: "Essaie chaque préposition dans l'espace vide. Avec laquelle la phrase a-t-elle un sens ?"
g3-prepositions.hint.instead: "«Parla per Leo» veut dire qu'elle parle à la place de Leo. Cherche autre chose."
g3-prep-articles.title: 'Les prépositions avec article'
g3-prep-articles.instruction.gap-joined: 'Mets dans la case les deux mots réunis.'
g3-prep-articles.instruction.gap-preposition: 'Mets la bonne préposition dans la case.'
g3-prep-articles.instruction.gap-split: "Mets la préposition et l'article dans les cases."
g3-prep-articles.hint.two-parts: "La préposition forme le début du mot. L'article forme la fin."
g3-prep-articles.hint.start: 'Vérifie le début du mot : il te dit quelle est la préposition.'
g3-prep-articles.hint.end: "Vérifie la fin du mot : elle te dit quel est l'article."
g3-prep-articles.hint.article-first: "Dis le nom avec son article. Puis unis l'article à la préposition."
g3-prep-articles.hint.first-letters: "Regarde les premières lettres du nom : l'article dépend de son début."
g3-prep-articles.hint.number: 'Regarde le nom : est-il singulier ou pluriel ? Quel article prend-il ?'
g3-prep-articles.hint.gender: 'Regarde le nom italien : est-il masculin ou féminin ? Quel article prend-il ?'
g3-prep-articles.hint.keeps-letter: "Unies à l'article, «di» et «in» changent, mais gardent leur consonne."
g3-prep-articles.hint.da-stays: "«Da» ne change pas en s'unissant à l'article : il garde son A, comme dans «dagli»."
g3-prep-articles.hint.rejoin: "Unis l'article choisi à la préposition. Obtiens-tu le même mot ?"
g3-prep-articles.hint.holds-gli: "Le mot que tu as choisi contient l'article «gli». Ici, l'article est différent."
g3-prep-articles.hint.join-il: "Commence par la préposition. De l'article «il», il ne reste que la dernière lettre."
g3-prep-articles.hint.changed-il: "«Di» devient «de» et «in» devient «ne». De l'article, il ne reste que la dernière lettre."
g3-prep-articles.hint.join-changed: "«Di» devient «de» et «in» devient «ne». L'article forme la fin du mot."
g3-prep-articles.hint.join-plain: 'Dis les deux mots à la suite, sans ajouter ni enlever de lettres.'
g3-prep-articles.hint.detach: "Détache la préposition du début du mot. Tout le reste est l'article."
g3-prep-articles.hint.try-prepositions: "Trouve l'article à la fin du mot. Puis essaie de l'unir à chaque préposition."
g3-prep-articles.hint.try-nouns: "Trouve l'article dans la préposition contractée. Puis essaie-le devant chaque nom."
g3-prep-articles.hint.di-changes: "«Di» devient «de». L'article forme la fin du mot."
g3-conjugation.title: 'Les conjugaisons'
g3-conjugation.instruction.gap-infinitive: 'Mets le bon infinitif dans la case.'
g3-conjugation.hint.ending: "Regarde les trois dernières lettres du verbe à l'infinitif."
g3-conjugation.hint.first: "Les verbes en «-are» sont de la 1re conjugaison («prima»). Vérifie la fin de l'infinitif."
g3-conjugation.hint.second: "Les verbes en «-ere» sont de la 2e conjugaison («seconda»). Vérifie la fin de l'infinitif."
g3-conjugation.hint.third: "Les verbes en «-ire» sont de la 3e conjugaison («terza»). Vérifie la fin de l'infinitif."
g3-conjugation.hint.infinitive: "Dis le verbe après «posso» : c'est l'infinitif. Puis regarde ses trois dernières lettres."
g3-conjugation.hint.other-verb: "C'est l'infinitif d'un autre verbe. Pense à l'action de la phrase."
g3-conjugation.hint.pronoun: 'Mets un pronom devant le verbe. Désigne-t-il une seule personne ou plusieurs ?'
g3-conjugation.hint.person: 'Première personne : «io», «noi». Deuxième : «tu», «voi». Troisième : «lui», «lei», «loro».'
g3-conjugation.hint.replace-noun: 'Remplace le sujet par un pronom. Quelle personne est-ce ? Singulier ou pluriel ?'
g3-conjugation.hint.same-action: "Répète la phrase avec «può» devant le verbe. L'action doit rester la même."
g3-conjugation.hint.person-number: 'Mets un pronom devant le verbe. Quelle personne est-ce ? Singulier ou pluriel ?'
g3-conjugation.hint.try-forms: 'Trouve le pronom de cette personne. Puis essaie-le devant chaque forme du verbe.'
g3-conjugation.hint.each-person: 'Mets un pronom devant chaque verbe. De quelle personne est ce pronom ?'
g3-conjugation.hint.subject-number: "Regarde le sujet : singulier ou pluriel ? Le verbe s'accorde avec le sujet."
g3-indicative.title: "L'indicatif"
g3-indicative.instruction.gap-present: 'Mets le verbe au présent dans la case.'
g3-indicative.instruction.gap-imperfect: "Mets le verbe à l'«imperfetto» dans la case."
g3-indicative.instruction.gap-future: 'Mets le verbe au futur dans la case.'
g3-indicative.instruction.gap-recent: 'Mets le verbe au «passato prossimo».'
g3-indicative.instruction.gap-remote: 'Mets le verbe au «passato remoto».'
g3-indicative.instruction.choose-tense: 'Touche le temps du verbe.'
g3-indicative.hint.subject: "Cherche qui fait l'action. La fin du verbe change avec la personne."
g3-indicative.hint.other-person: 'Mets un pronom à la place du sujet. Va-t-il avec le verbe que tu as choisi ?'
g3-indicative.hint.tense: "Le verbe est-il fait d'un mot ou de deux ? Quel temps se forme ainsi ?"
g3-indicative.hint.present: 'Le «presente» dit ce qui arrive maintenant, comme «io canto». Cherche un autre temps.'
g3-indicative.hint.imperfect: "L'«imperfetto» est comme «cantavo», «temevo», «sentivo». Cherche un autre temps."
g3-indicative.hint.future: 'Le «futuro» dit ce qui arrivera, comme «io canterò». Cherche un autre temps.'
g3-indicative.hint.recent: 'Le «passato prossimo» a deux mots, comme «ho cantato». Cherche un autre temps.'
g3-indicative.hint.remote: 'Le «passato remoto» est comme «io cantai», «lui cantò». Cherche un autre temps.'
g3-indicative.hint.ending: "Regarde la fin du verbe. L'action a lieu maintenant, avait lieu avant ou aura lieu après ?"
g3-indicative.hint.try-subject: 'Regarde la fin du verbe : avec quel pronom va-t-il ? Puis essaie chaque sujet.'
g3-indicative.hint.chosen-subject: 'Remplace le sujet choisi par un pronom. Va-t-il avec ce verbe ?'
g3-indicative.hint.done-or-not: 'Est-ce déjà arrivé ou pas encore ? Puis compte les mots du verbe et regarde la fin.'
g3-indicative.hint.future-r: 'Le futur a un R vers la fin, comme «lui canterà». Ce verbe en a-t-il un ?'
g3-indicative.hint.whose-form: "Avec quel pronom va le verbe choisi ? Dans la phrase, c'est un autre pronom."
g3-indicative.hint.find-imperfect: "L'«imperfetto» raconte le passé et a un V vers la fin. Regarde aussi le sujet."
g3-indicative.hint.find-future: 'Le «futuro» dit ce qui arrivera et a un R vers la fin. Regarde aussi le sujet.'
g3-indicative.hint.find-recent: 'Le «passato prossimo» se forme avec «essere» ou «avere». Regarde aussi le sujet.'
g3-indicative.hint.find-remote: 'Il faut un seul mot, pour un fait fini depuis longtemps. Regarde aussi le sujet.'
g3-indicative.hint.remote-no-v: "Il faut un seul mot, pour un fait fini depuis longtemps, sans le V de l'«imperfetto»."
g3-indicative.hint.recent-form: 'Le «passato prossimo» se forme avec «essere» ou «avere» et un autre mot.'
g3-collective.title: 'Les noms collectifs'
g3-collective.instruction.tap-collective: 'Touche le nom collectif.'
g3-collective.instruction.gap-verb: 'Mets le bon verbe dans la case.'
g3-collective.hint.members: "Pense à chaque groupe : est-il fait de personnes, d'animaux, de plantes ou de choses ?"
g3-collective.hint.animals: "Tu as choisi un groupe d'animaux. Est-ce bien le groupe que tu cherches ?"
g3-collective.hint.people: 'Tu as choisi un groupe de personnes. Est-ce bien le groupe que tu cherches ?'
g3-collective.hint.things: 'Tu as choisi un groupe de plantes ou de choses. Est-ce bien le groupe que tu cherches ?'
g3-collective.hint.group-test: "Dis chaque nom au singulier. S'il désigne tout un groupe, c'est un nom collectif."
g3-collective.hint.plural: 'Ce nom est juste un pluriel : au singulier, il désigne un élément, pas un groupe.'
g3-collective.hint.single: "Ce nom désigne un seul élément. Cherche le nom d'un groupe."
g3-collective.hint.verb: "Regarde l'article : le nom est-il singulier ou pluriel ? Le verbe s'accorde avec le nom."
g3-collective.hint.not-noun: "Dans cette phrase, le mot que tu as touché n'est pas un nom. Cherche d'abord les noms."
g3-collective.hint.one-noun: 'Dis le nom au singulier : désigne-t-il un seul élément ou tout un groupe ?'
g3-collective.hint.find-nouns: 'Cherche les noms et répète-les au singulier. Lequel désigne tout un groupe ?'
g3-collective.hint.count-groups: "Compte les groupes, pas les personnes : un ou plusieurs ? Le verbe s'accorde avec le nom."
g3-collective.hint.sentence-plural: "Dans cette phrase, le nom est un simple pluriel : au singulier, ce n'est pas un groupe."
g3-collective.hint.sentence-single: "Dans cette phrase, le nom désigne un seul élément. Cherche le nom d'un groupe."
g3-collective.hint.made-of: 'Pense à chaque groupe : de qui ou de quoi est-il formé ?'
g3-altered.title: 'Les noms modifiés'
g3-altered.hint.ending: 'Regarde la fin du nom : elle dit comment est la chose.'
g3-altered.hint.small: '«-ino» et «-ina» forment le «diminutivo» : ils désignent quelque chose de petit.'
g3-altered.hint.big: "«-one» et «-ona» forment l'«accrescitivo» : ils désignent quelque chose de grand."
g3-altered.hint.fond: '«-uccio» et «-uccia» forment le «vezzeggiativo» : ils désignent une chose aimée et mignonne.'
g3-altered.hint.bad: '«-accio» et «-accia» forment le «dispregiativo» : ils désignent une chose vilaine.'
g3-altered.hint.same-thing: 'Enlève la fin et cherche le nom de base. Parle-t-on encore de la même chose ?'
g3-altered.hint.false-altered: 'Ce nom semble modifié («alterato»), mais il a un sens bien à lui.'
g3-altered.hint.true-altered: 'Ce nom est vraiment modifié («alterato») : il désigne la même chose que le nom de base.'
g3-altered.hint.each-ending: 'Regarde comment finit chaque nom : la fin dit comment est la chose.'
g3-altered.hint.two-gifts: 'Pense à «regalino» et «regalone». Quelle fin veut dire petit ? Laquelle veut dire grand ?'
g3-altered.hint.find-true: 'Enlève la fin de chaque nom. Si on parle encore de la même chose, il est «alterato».'
g3-altered.hint.find-false: "Enlève la fin de chaque nom. Si ce n'est plus la même chose, c'est un «falso alterato»."
g3-spelling.title: 'Les sons difficiles'
g3-spelling.instruction.gap-spelling: 'Complète le mot.'
g3-spelling.instruction.gap-two: 'Complète les deux mots.'
g3-spelling.hint.listen: 'Dis le mot lentement. Puis relis-le avec chaque choix : le son est-il le même ?'
g3-spelling.hint.hard-soft: 'Devant E et I, le H rend dur le son de C et de G. Sans H, le son est doux («dolce»).'
g3-spelling.hint.next-letter: 'Regarde la lettre juste après la case : est-ce un P, un B ou une autre ?'
g3-spelling.hint.family: 'Pense à un mot italien de la même famille que tu sais déjà écrire.'
g3-spelling.hint.usual: "Devant A, E, I, c'est en général QU. Mais la famille de «acqua» prend CQU."
g3-spelling.hint.special: 'Ce mot est une exception. Est-il comme «cuoio» ou de la famille de «acqua» ?'
g3-spelling.hint.silent-i: 'Peu de mots ont SCIE au lieu de SCE : par exemple «scienza» et sa famille.'
g3-spelling.hint.before-pb: 'Regarde la consonne qui suit. Devant P et B, on met M. Devant les autres, on met N.'
g3-spelling.hint.vowel-after: "Écoute la voyelle après le U. Avec A, E, I, c'est en général QU ; avec O, souvent CU."
g3-spelling.hint.one-special: 'Un des deux mots est spécial. Pense à la famille de chacun : lequel prend CQU ?'
g3-spelling.hint.water-family: 'La famille de «acqua» prend CQU. Y a-t-il ici un mot de cette famille ?'
g3-spelling.hint.listen-two: 'Essaie les choix dans les cases et relis. Les deux mots sont-ils ceux que tu as entendus ?'
g3-spelling.hint.which-letter: 'Dans chaque case, entends-tu C ou G ? Devant E et I, seul le son dur prend un H.'
g3-spelling.hint.syllables: 'Dis le mot par syllabes. Puis lis celles qui se ressemblent : laquelle as-tu dite ?'
g3-spelling.hint.compare-gn: 'Écoute la différence entre «sogno» et «genio». Quel son faut-il ici ?'
g3-spelling.hint.compare-gli: 'Écoute la différence entre «figlio» et «Italia». Quel son faut-il ici ?'
g3-spelling.hint.compare-sc: 'Écoute la différence entre «sci» et «sì». Quel son faut-il ici ?'
g3-spelling.hint.each-gap: 'Regarde la lettre après chaque case. Devant P et B, mets M ; devant les autres, N.'
g3-spelling.hint.second-syllable: 'Dis le mot par syllabes. La deuxième commence par P, par B ou par une autre lettre ?'
g3-spelling.hint.two-tests: "Dans le premier mot, regarde la lettre après la case. Dans l'autre, écoute le son."
g3-spelling.hint.vowel-and-family: 'Dans le premier mot, écoute la voyelle après le U. Pour le second, pense à sa famille.'
g3-spelling.hint.two-families: 'La famille de «acqua» prend CQU, celle de «scienza» SCIE. Les trouves-tu ici ?'
g3-spelling-gn-gli.title: 'GN et GLI'
g3-spelling-gn-gli.instruction.gap-spelling: 'Complète le mot.'
g3-spelling-gn-gli.instruction.gap-two: 'Complète les deux mots.'
g3-spelling-gn-gli.instruction.build: 'Forme le mot avec les bonnes syllabes.'
g3-spelling-gn-gli.hint.tongue: "Dis le mot. Pour le son qui manque, ta langue s'écrase au palais ou seul le bout touche ?"
g3-spelling-gn-gli.hint.like-n: 'Compare avec «gnomo» et avec «nido». Lequel des deux sons entends-tu dans la case ?'
g3-spelling-gn-gli.hint.like-l: 'Compare avec «aglio» et avec «olio». Lequel des deux sons entends-tu dans la case ?'
g3-spelling-gn-gli.hint.order: "Regarde l'ordre des lettres : dans «gnomo», le G vient d'abord ; dans «fungo», c'est le N."
g3-spelling-gn-gli.hint.family: "Pense au mot d'où vient ce nom. Le son reste le même."
g3-spelling-gn-gli.hint.no-i: "Dans «compagnia», on entend bien le I. L'entends-tu aussi à cet endroit du mot ?"
g3-spelling-gn-gli.hint.needs-i: 'Sans le I, GL se lit comme dans «globo». Entends-tu ce son dans le mot ?'
g3-spelling-gn-gli.hint.meaning: 'Lis la phrase avec chaque mot. Quand un son change, le sens change aussi.'
g3-spelling-gn-gli.hint.clap: 'Dis le mot par syllabes. Puis lis celles qui se ressemblent : laquelle as-tu dite ?'
g3-spelling-gn-gli.hint.double: 'La lettre double a un son long, comme dans «panna» et «palla». Ici, est-il long ?'
g3-spelling-gn-gli.hint.extra-letter: 'Avec le son de «gnomo», pas besoin de I ici. Avec celui de «nido», pas besoin de G.'
g3-spelling-gn-gli.hint.hard-gl: 'Sans le I, GL se lit comme dans «globo». Entends-tu ce son dans les deux mots ?'
g3-spelling-gn-gli.hint.tongue-two: "Dis les deux mots. Dans lequel ta langue s'écrase au palais ? Dans lequel seul le bout touche ?"
g3-spelling-gn-gli.hint.listen-two: 'Essaie les choix dans les cases et relis. Les deux mots sont-ils ceux que tu as entendus ?'
g3-spelling-gn-gli.hint.hear-i: "Dis le mot lentement. Ta langue s'écrase au palais ? Entends-tu un I juste après ?"
g3-spelling-gn-gli.hint.singular: "Dis le mot au singulier. Ta langue s'écrase au palais ou seul le bout touche ?"
g3-spelling-gn-gli.hint.l-or-gli: 'Compare avec «ala» et «maglia». Quel son entends-tu dans le mot qui manque ?'
g3-spelling-gn-gli.hint.l-ll-or-gli: 'Compare avec «ala», «stalla» et «maglia». Quel son entends-tu dans le mot qui manque ?'
g3-spelling-sc.title: 'SC, CE et CIE'
g3-spelling-sc.instruction.gap-spelling: 'Complète le mot.'
g3-spelling-sc.instruction.gap-two: 'Complète les deux mots.'
g3-spelling-sc.instruction.build: 'Forme le mot avec les bonnes syllabes.'
g3-spelling-sc.hint.sound: 'Dis le mot. Entends-tu un long souffle, comme dans «scena», ou un S puis un son dur ?'
g3-spelling-sc.hint.plain: 'Compare «sera», «cera» et «scena» : ce sont trois sons différents. Lequel entends-tu ici ?'
g3-spelling-sc.hint.with-i: 'Devant A, O, U, le son de SC est dur. Avec un I entre les deux, il devient doux («dolce»).'
g3-spelling-sc.hint.with-h: 'Devant E et I, le son de SC est doux («dolce»). Avec un H entre les deux, il devient dur.'
g3-spelling-sc.hint.hear-s: 'Écoute bien : avant le son dur, y a-t-il aussi le premier son de «sole» ?'
g3-spelling-sc.hint.plural: 'Pense au singulier. Avec une voyelle avant CIA ou GIA, le I reste. Sinon, il disparaît.'
g3-spelling-sc.hint.hard: 'Avec le H, le son devient dur. Dans ce mot, le son est-il doux ou dur ?'
g3-spelling-sc.hint.silent-i: 'Cherche les mots à retenir dans le schéma. Mets le I seulement si ce mot est de leur famille.'
g3-spelling-sc.hint.stress: 'Dis le mot lentement. Vers la fin, entends-tu un I ou non ?'
g3-spelling-sc.hint.keeps-i: 'Les mots à retenir et leurs familles gardent le I. En reconnais-tu un ici ?'
g3-spelling-sc.hint.soft-or-hard: 'Dis le mot lentement. Entends-tu le son doux de «sciame» ou le son dur de «scala» ?'
g3-spelling-sc.hint.sound-two: 'Dans quel mot entends-tu un long souffle ? Dans lequel un S puis un son dur ?'
g3-spelling-sc.hint.try-pieces: 'Essaie chaque morceau et lis les deux mots. Sonnent-ils comme dans la phrase entendue ?'
g3-spelling-sc.hint.silent-i-two: 'Écoute le début des deux mots. Mets le I seulement dans un mot à retenir.'
g3-spelling-sc.hint.s-or-sc: 'Compare «sera» et «scena» : leur premier son est différent. Lequel entends-tu ici ?'
g3-spelling-sc.hint.second-syllable: 'Écoute la deuxième syllabe du mot : commence-t-elle comme «sera» ou comme «scena» ?'
g3-spelling-sc.hint.word-ends: 'Écoute la fin des deux mots. Le son est-il doux ou dur ? Entends-tu le E ou le I ?'
g3-spelling-h.title: "L'emploi du H"
g3-spelling-h.instruction.tap-avere: 'Touche le verbe «avere».'
g3-spelling-h.instruction.build-word: 'Forme le mot qui manque.'
g3-spelling-h.hint.try-past: "Peux-tu dire «avevo», «avevi», «aveva» ou «avevano» dans l'espace ? Alors seulement, il faut le H."
g3-spelling-h.hint.verb: "Avec H, c'est le verbe «avere» : posséder, ressentir ou avoir fait. Est-ce le cas ici ?"
g3-spelling-h.hint.or: 'Sans H, ce mot veut dire «oppure» (ou bien). Y a-t-il un choix dans la phrase ?'
g3-spelling-h.hint.preposition: "Sans H, c'est une préposition : elle dit souvent où, vers qui ou pour quoi faire."
g3-spelling-h.hint.year: 'Sans H, ce mot est un nom : il désigne douze mois. La phrase parle-t-elle de cela ?'
g3-spelling-h.hint.swap: 'Mets chaque réponse à la place du mot entre guillemets. Le sens reste-t-il le même ?'
g3-spelling-h.hint.next-verb: "Regarde le verbe après l'espace. Il faut le H avec une action déjà faite, pas avec l'infinitif."
g3-spelling-h.hint.look-for-h: "Regarde si le mot entre guillemets a un H. C'est le verbe «avere» seulement avec H."
g3-spelling-h.hint.try-avevo: 'Essaie de dire «avevo» à la place de «ho». La phrase fonctionne-t-elle ?'
g3-spelling-h.hint.try-avevi: 'Essaie de dire «avevi» à la place de «hai». La phrase fonctionne-t-elle ?'
g3-spelling-h.hint.try-aveva: 'Essaie de dire «aveva» à la place de «ha». La phrase fonctionne-t-elle ?'
g3-spelling-h.hint.try-avevano: 'Essaie de dire «avevano» à la place de «hanno». La phrase fonctionne-t-elle ?'
g3-spelling-h.hint.person: 'Le verbe «avere» change avec la personne. Regarde qui est avant chaque espace.'
g3-spelling-h.hint.each-gap: 'Où peux-tu dire «avevo», «avevi», «aveva» ou «avevano» ? Il faut le H seulement là.'
g3-spelling-h.hint.three-tests: 'Essaie «avevo», «aveva» et «oppure» dans chaque espace. Si rien ne va, mets la préposition.'
g3-spelling-h.hint.noun-or-preposition: 'Essaie «avevi» et «avevano». Là où ça ne va pas, manque-t-il un nom ou une préposition ?'
g3-spelling-h.hint.noun-or-preposition-third: 'Essaie «aveva» et «avevano». Là où ça ne va pas, manque-t-il un nom ou une préposition ?'
g3-spelling-h.hint.try-quoted: 'Essaie «avevi» ou «aveva» à la place du mot entre guillemets. La phrase fonctionne-t-elle ?'
g3-spelling-h.hint.which-word: 'À la place de quel mot peux-tu dire «avevo», «avevi» ou «aveva» ?'
g3-spelling-syllables.title: 'Couper en syllabes'
g3-spelling-syllables.instruction.split-word: 'Forme le mot avec les bonnes syllabes.'
g3-spelling-syllables.hint.doubles: 'Les consonnes doubles et CQ se séparent : la deuxième lettre va dans la syllabe suivante.'
g3-spelling-syllables.hint.lmnr: 'L, M, N, R terminent la syllabe quand une autre consonne vient après.'
g3-spelling-syllables.hint.s-group: "Le S va avec la consonne qui le suit, sauf si c'est un double S."
g3-spelling-syllables.hint.together: 'Les groupes comme GN, GL, SC, CH, TR et BR restent unis : ils commencent la syllabe.'
g3-spelling-syllables.hint.word-start: 'Des consonnes voisines restent unies seulement si elles peuvent commencer un mot italien.'
g3-spelling-syllables.hint.vowels-apart: 'Quand les voyelles A, E, O sont côte à côte, elles vont dans des syllabes différentes.'
g3-spelling-syllables.hint.vowels-together: 'I et U restent avec la voyelle voisine, si tu les dis en une seule fois.'
g3-spelling-syllables.hint.next-vowel: 'Une consonne est dans la même syllabe que la voyelle qui vient juste après.'
g3-spelling-syllables.hint.can-start: 'Les consonnes voisines peuvent commencer un mot italien ? Alors elles commencent la syllabe ensemble.'
g3-spelling-syllables.hint.two-vowels: "Deux voyelles voisines restent souvent ensemble si l'une est I ou U. Sinon, elles se séparent."
g3-spelling-syllables.hint.apart-then-consonants: 'A, E, O voisines se séparent. Ici, les consonnes vont avec la voyelle qui les suit.'
g3-spelling-syllables.hint.split-and-join: "Les doubles et CQ se séparent. Deux voyelles dites d'un seul coup restent ensemble."
g3-spelling-syllables.hint.doubles-only: 'Les consonnes doubles se séparent : la deuxième lettre va dans la syllabe suivante.'
g3-spelling-syllables.hint.doubles-and-vowels: "Les doubles se séparent. Deux voyelles dites d'un seul coup restent ensemble."
g3-direct-speech.title: 'Le discours direct'
g3-direct-speech.instruction.who-speaks: 'Touche le nom de la personne qui parle.'
g3-direct-speech.instruction.spoken-words: 'Touche les mots dits par le personnage.'
g3-direct-speech.instruction.whats-missing: 'Touche ce qui manque dans la phrase.'
g3-direct-speech.instruction.choose-punctuated: 'Touche la phrase qui est bien écrite.'
g3-direct-speech.hint.speaker: 'Cherche le verbe en dehors des guillemets. Qui fait cette action ?'
g3-direct-speech.hint.listener: 'Tu as choisi la personne qui écoute. Cherche qui dit les mots entre guillemets.'
g3-direct-speech.hint.inside: 'Ce nom est entre les guillemets : il fait partie des mots qui sont dits.'
g3-direct-speech.hint.spoken: "Cherche où les guillemets s'ouvrent et se ferment. Lis seulement entre les deux."
g3-direct-speech.hint.outside: 'Les mots du personnage vont entre guillemets. Les mots de celui qui raconte vont en dehors.'
g3-direct-speech.hint.pair: 'Les guillemets («virgolette») vont par deux : un avant les mots dits, un après.'
g3-direct-speech.hint.question: "Cherche s'il y a une question et où elle finit. Le point d'interrogation va seulement là."
g3-direct-speech.hint.tells-or-asks: 'Lis les paroles : le personnage raconte-t-il quelque chose ou veut-il savoir quelque chose ?'
g3-direct-speech.hint.verb: 'Tu as choisi le verbe. Maintenant, cherche qui fait cette action.'
g3-direct-speech.hint.full-stop: 'Le point termine la phrase. Ici, la phrase continue avec les paroles dites.'
g3-direct-speech.hint.colon-there: 'Les deux-points vont avant les paroles dites. Regarde après le verbe : sont-ils déjà là ?'
g3-direct-speech.hint.gap-job: "Regarde où est l'espace. Là, le signe annonce-t-il les paroles ou termine-t-il une question ?"
g3-direct-speech.hint.checklist: 'Vérifie une chose à la fois : deux-points, guillemets, majuscule et signe final.'
g3-direct-speech.hint.quotes-there: 'Regarde avant et après les paroles : les guillemets sont-ils déjà là ?'
g3-direct-speech.hint.only-spoken: "Les guillemets s'ouvrent et se ferment. Dedans, il n'y a que les paroles du personnage."
g3-direct-speech.hint.own-mark: "Entre guillemets, il n'y a que les paroles du personnage, avec leur signe final."
g3-direct-object.title: "Le complément d'objet direct"
g3-direct-object.instruction.tap-object: "Touche le complément d'objet direct («complemento oggetto»)."
g3-direct-object.instruction.tap-subject: 'Touche le sujet.'
g3-direct-object.hint.ask: 'Dis le sujet et le verbe, puis demande «chi?» (qui ?) ou «che cosa?» (quoi ?). Quelle autre partie répond ?'
g3-direct-object.hint.subject: "Le sujet («soggetto») fait l'action. Dans cette phrase, qui ou quoi la reçoit ?"
g3-direct-object.hint.object: "Le «complemento oggetto» reçoit l'action. Dans cette phrase, qui ou quoi la fait ?"
g3-direct-object.hint.predicate: "Le prédicat dit quelle est l'action, pas qui la fait ni qui la reçoit."
g3-direct-object.hint.roles: 'Trouve le verbe. Le «soggetto» fait cette action, le «complemento oggetto» la reçoit.'
g3-direct-object.hint.place: 'Ici, on répond à «dove?». Le «complemento oggetto» répond à «chi?» ou «che cosa?».'
g3-direct-object.hint.time: 'Ici, on répond à «quando?». Le «complemento oggetto» répond à «chi?» ou «che cosa?».'
g3-direct-object.hint.which-question: 'Regarde après le verbe. Le «complemento oggetto» dit «che cosa» (quoi), pas «dove» (où) ni «quando» (quand).'
g3-direct-object.hint.doer: "Trouve le verbe. Puis demande-toi : qui ou qu'est-ce qui fait l'action ?"
g3-direct-object.hint.does-or-gets: "Relis la phrase. Les mots entre guillemets disent-ils qui fait l'action ou qui la reçoit ?"
g3-direct-object.hint.says-when: "Cette partie dit quand l'action se passe. Qui ou qu'est-ce qui la fait ?"
g3-direct-object.hint.says-where: "Cette partie dit où l'action se passe. Qui ou qu'est-ce qui la fait ?"
g4-adjectives-pronouns.title: 'Adjectifs et pronoms'
g4-adjectives-pronouns.instruction.tap-possessive: "Touche l'adjectif possessif."
g4-adjectives-pronouns.instruction.tap-demonstrative: "Touche l'adjectif démonstratif."
g4-adjectives-pronouns.instruction.tap-indefinite: "Touche l'adjectif indéfini."
g4-adjectives-pronouns.instruction.tap-numeral: "Touche l'adjectif numéral."
g4-adjectives-pronouns.instruction.tap-pronoun: 'Touche le pronom.'
g4-adjectives-pronouns.hint.owner-or-place: 'Le possessif dit à qui est une chose. Le démonstratif dit si elle est proche ou lointaine.'
g4-adjectives-pronouns.hint.exact-or-not: "Le numéral dit un nombre ou la place dans une file, l'indéfini une quantité imprécise."
g4-adjectives-pronouns.hint.possessive: 'Un possessif dit à qui est une chose. Ici, il faut un autre sens.'
g4-adjectives-pronouns.hint.demonstrative: 'Un démonstratif montre une chose proche ou lointaine. Ici, il faut un autre sens.'
g4-adjectives-pronouns.hint.indefinite: 'Un indéfini indique une quantité imprécise. Ici, il faut un autre sens.'
g4-adjectives-pronouns.hint.numeral: 'Un numéral dit un nombre précis ou la place dans une file. Ici, il ne faut pas de nombre.'
g4-adjectives-pronouns.hint.with-or-instead: 'Un adjectif accompagne un nom. Un pronom remplace un nom absent.'
g4-adjectives-pronouns.hint.next-word: "Si le mot est suivi de son nom, c'est un adjectif. Si le nom manque, c'est un pronom."
g4-adjectives-pronouns.hint.noun: "Tu as choisi un nom. L'adjectif, lui, accompagne un nom."
g4-adjectives-pronouns.hint.quality: "Un qualificatif dit comment est une chose. Ici, il faut un autre type d'adjectif."
g4-adjectives-pronouns.hint.near: '«Questa» montre une chose proche de celui qui parle. Relis la question : où est la barque ?'
g4-adjectives-pronouns.hint.what-it-says: "Que dit l'adjectif : à qui est une chose, si elle est proche, la quantité ou l'ordre ?"
g4-adjectives-pronouns.hint.not-repeated: "Le mot choisi ne remplace pas un nom. Cherche où un nom n'est pas répété."
g4-adjectives-pronouns.hint.try-boat: "Dis chaque mot avec «barca». Dit-il qu'elle est proche, qu'elle est loin ou à qui elle est ?"
g4-adjectives-pronouns.hint.find-place: 'Cherche le mot qui montre si une chose est proche ou lointaine.'
g4-adjectives-pronouns.hint.find-owner: 'Cherche le mot qui dit à qui appartient une chose.'
g4-adjectives-pronouns.hint.find-amount: 'Cherche le mot qui indique une quantité, mais sans nombre précis.'
g4-adjectives-pronouns.hint.find-number: "Un numéral peut aussi dire l'ordre, comme «primo». Cherche un mot de ce genre."
g4-adjectives-pronouns.hint.numeral-check: "Un numéral peut s'écrire avec un nombre précis. Peux-tu le faire avec ce mot ?"
g4-adjectives-pronouns.hint.two-steps: 'Le mot accompagne-t-il un nom ou le remplace-t-il ? Dit-il à qui, où ou combien ?'
g4-adjectives-pronouns.hint.two-steps-amount: 'Le mot accompagne-t-il un nom ou le remplace-t-il ? Dit-il un nombre précis ou non ?'
g4-adjectives-pronouns.hint.two-steps-owner: 'Le mot accompagne-t-il un nom ou le remplace-t-il ? Dit-il à qui ou bien où ?'
g4-adjectives-pronouns.hint.two-steps-place: 'Le mot accompagne-t-il un nom ou le remplace-t-il ? Dit-il où ou combien ?'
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
g4-adverbs.hint.verb: 'Tu as choisi le verbe. Cherche maintenant le mot qui dit comment, quand, où ou combien.'
g4-adverbs.hint.noun: "Ici, tu as choisi un nom : il a un singulier et un pluriel. L'adverbe ne change pas."
g4-adverbs.hint.preposition: "Tu as choisi une préposition : elle introduit un nom. L'adverbe se lie tout seul au verbe."
g4-adverbs.hint.one-word: 'Trouve le verbe. Quel mot, à lui seul, dit comment, quand, où ou combien ?'
g4-adverbs.hint.how: "Trouve le verbe. Quel mot dit comment se fait l'action ?"
g4-adverbs.hint.quoted: 'Regarde le mot entre guillemets. Dit-il comment, quand, où ou combien ?'
g4-adverbs.hint.each-sentence: "Trouve l'adverbe de chaque phrase. Dit-il comment, quand, où ou combien ?"
g4-adverbs.hint.with-noun: "Ici, «troppo» accompagne un nom : c'est un adjectif. Cherche où il va avec le verbe."
g4-adverbs.hint.how-when-where: 'Regarde le mot entre guillemets. Dit-il comment, quand ou bien où ?'
g4-adverbs.hint.when-where-amount: 'Regarde le mot entre guillemets. Dit-il quand, où ou combien ?'
g4-adverbs.hint.when-or-where: 'Regarde un mot à la fois. Dit-il quand ou bien où ?'
g4-adverbs.hint.how-or-amount: 'Regarde un mot à la fois. Dit-il comment ou combien ?'
g4-conjunctions.title: 'Les conjonctions'
g4-conjunctions.instruction.tap-conjunction: 'Touche la conjonction.'
g4-conjunctions.instruction.gap-contrast: 'Mets la conjonction qui indique une opposition.'
g4-conjunctions.instruction.gap-choice: 'Mets la conjonction qui indique un choix.'
g4-conjunctions.instruction.gap-cause: 'Mets la conjonction qui indique la cause.'
g4-conjunctions.instruction.gap-result: 'Mets la conjonction qui indique la conséquence.'
g4-conjunctions.instruction.gap-condition: 'Mets la conjonction qui pose une condition.'
g4-conjunctions.hint.find-link: 'Cherche deux mots ou deux phrases qui sont reliés. Quel mot les relie ?'
g4-conjunctions.hint.adds: '«E» ajoute une chose à une autre, et les deux comptent. Ici, le lien est différent.'
g4-conjunctions.hint.chooses: '«O» et «oppure» font choisir une seule chose sur deux. Ici, le lien est différent.'
g4-conjunctions.hint.contrasts: '«Ma» oppose deux idées. Ici, le lien est différent.'
g4-conjunctions.hint.cause: "Après «perché» vient la cause, la raison d'un fait. Ici, le lien est différent."
g4-conjunctions.hint.result: "Après «quindi» vient la conséquence d'un fait. Ici, le lien est différent."
g4-conjunctions.hint.condition: 'Après «se» vient une condition, qui peut se réaliser ou non. Ici, le lien est différent.'
g4-conjunctions.hint.both-or-one: 'Pense aux deux mots à relier : les deux sont-ils valables, ou un seul ?'
g4-conjunctions.hint.preposition: 'Tu as choisi une préposition, comme «da». Cherche un autre mot qui relie.'
g4-conjunctions.hint.try-era: "Essaie de dire «era» à la place de «è». Si ça marche, c'est un verbe."
g4-conjunctions.hint.however: '«Però» oppose deux idées. Ici, le lien est différent.'
g4-conjunctions.hint.since: "Après «poiché» vient la cause, la raison d'un fait. Ici, le lien est différent."
g4-conjunctions.hint.find-choice: 'Dans un choix, une seule chose sur deux compte. Quelle conjonction le montre ?'
g4-conjunctions.hint.find-contrast: "Essaie chaque conjonction. Laquelle montre que la seconde idée s'oppose à la première ?"
g4-conjunctions.hint.find-cause: 'La cause explique un fait. Quelle conjonction veut dire «per il motivo che» ?'
g4-conjunctions.hint.find-result: "La conséquence est le résultat d'un fait. Quel mot veut dire «e per questo» ?"
g4-conjunctions.hint.find-condition: 'Une condition peut se réaliser ou non. Quelle conjonction veut dire «nel caso in cui» ?'
g4-conjunctions.hint.which-link: "La seconde partie s'ajoute-t-elle à la première, s'y oppose-t-elle ou peut-elle la remplacer ?"
g4-conjunctions.hint.what-follows: 'Regarde le fait juste après la conjonction : une raison, un résultat ou une hypothèse ?'
g4-conjunctions.hint.two-choices: 'Cherche les deux choses entre lesquelles tu peux choisir. Quel mot indique le choix ?'
g4-conjunctions.hint.two-clauses: 'Trouve les deux verbes : chacun a sa phrase. Quel mot relie les deux phrases ?'
g4-conjunctions.hint.find-negative: 'La phrase dit non à deux choses. Quelle conjonction veut dire «e nemmeno» ?'
g4-conjunctions.hint.opposite-or-maybe: 'Le fait juste après la conjonction est-il une idée opposée, une hypothèse ou un résultat ?'
g4-degrees.title: "Les degrés de l'adjectif"
g4-degrees.instruction.build-superlative: 'Forme le «superlativo assoluto» avec les syllabes.'
g4-degrees.hint.more: 'Le «comparativo di maggioranza» a «più» et compare seulement deux éléments. Et ici ?'
g4-degrees.hint.less: 'Le «comparativo di minoranza» a «meno» et compare seulement deux éléments. Et ici ?'
g4-degrees.hint.equal: "Le «comparativo di uguaglianza» a «come» ou «quanto». Regarde s'ils sont ici."
g4-degrees.hint.relative: "Le «superlativo relativo» compare avec un groupe. Regarde s'il y a un groupe ici."
g4-degrees.hint.absolute: "Le «superlativo assoluto» ne compare pas. Regarde s'il y a une comparaison ici."
g4-degrees.hint.plain-form: 'Explique le mot entre guillemets : utilise «più» ou «molto» et un adjectif.'
g4-degrees.hint.other-adjective: "Cette forme a un autre sens. Pense à l'adjectif d'où elle vient."
g4-degrees.hint.other-degree: "C'est un autre degré. Relis lequel tu cherches et regarde les mots de la comparaison."
g4-degrees.hint.compares: 'Cette forme fait une comparaison. Regarde si le mot entre guillemets en fait une aussi.'
g4-degrees.hint.add-ending: "Enlève la dernière voyelle de l'adjectif. Puis ajoute «-issimo» ou «-issima»."
g4-degrees.hint.next-words: "Trouve l'adjectif. Regarde le mot qui vient avant et celui qui vient après."
g4-degrees.hint.named-degree: 'Lis quel «comparativo» il faut. La qualité doit-elle être supérieure, inférieure ou égale ?'
g4-degrees.hint.each-option: 'Explique chaque réponse avec des mots simples : utilise «più» ou «molto» et un adjectif.'
g4-degrees.hint.agreement: "Le superlatif s'accorde avec le nom. Ici, le nom italien est-il masculin ou féminin ?"
g4-degrees.hint.no-comparison: 'Cette forme est un «superlativo assoluto» et ne compare pas. Ici, il faut comparer.'
g4-degrees.hint.other-comparative: "Cet adjectif a un autre comparatif. Pense à ce qu'est un frère «maggiore»."
g4-degrees.hint.two-terms: 'Le comparatif compare seulement deux choses. Ici, y en a-t-il deux ou tout un groupe ?'
g4-degrees.hint.compare-with: "Cherche une comparaison. S'il y en a une, est-elle entre deux termes ou avec tout un groupe ?"
g4-degrees.hint.group-or-not: "Un seul des deux superlatifs compare avec un groupe. Cherche s'il y a un groupe."
g4-degrees.hint.each-word: 'Explique un mot à la fois : utilise «più» ou «molto» et un adjectif.'
g4-degrees.hint.second-term: "Le comparatif compare deux choses. Sur chaque carte, regarde s'il y a la seconde."
g4-degrees.hint.brother: 'Pense à un frère «maggiore». Comment est-il, par rapport aux autres ?'
g4-degrees.hint.greater-or-smaller: 'Lis quel «comparativo» il faut. La qualité doit-elle être supérieure ou inférieure ?'
g4-tenses.title: 'Les temps du verbe'
g4-tenses.instruction.sort-verbs: 'Mets chaque verbe dans son groupe.'
g4-tenses.hint.count-words: 'Compte les mots du verbe. Y a-t-il «essere» ou «avere» avec un participe ?'
g4-tenses.hint.imperfect: "L'«imperfetto» est un temps simple, comme «amavo» et «temevo». Cherche un autre temps."
g4-tenses.hint.remote: 'Le «passato remoto» est un temps simple, comme «amai» et «amò». Cherche un autre temps.'
g4-tenses.hint.future: 'Le «futuro semplice» a un seul mot, comme «amerò». Cherche un autre temps.'
g4-tenses.hint.perfect: 'Le «passato prossimo» est comme «ho amato». Ici, l’auxiliaire est à un autre temps.'
g4-tenses.hint.pluperfect: 'Le «trapassato prossimo» est comme «avevo amato». Ici, l’auxiliaire est à un autre temps.'
g4-tenses.hint.future-perfect: 'Le «futuro anteriore» est comme «avrò amato». Ici, l’auxiliaire est à un autre temps.'
g4-tenses.hint.split-verb: 'Tu as choisi deux mots, mais un seul est un verbe. Cherche une forme comme «ho amato».'
g4-tenses.hint.auxiliary: 'Chaque temps composé a son auxiliaire à un temps différent. Lequel faut-il ici ?'
g4-tenses.hint.is-compound: 'Auxiliaire et participe : ce temps est composé. Tu cherches un temps simple.'
g4-tenses.hint.future-person: "Au futur, on dit «io amerò», mais «lui amerà». Regarde qui fait l'action."
g4-tenses.hint.made-perfect: "L'auxiliaire au «presente» donne le «passato prossimo». Il faut un autre temps."
g4-tenses.hint.made-pluperfect: "L'auxiliaire à l'«imperfetto» donne le «trapassato prossimo». Il faut un autre temps."
g4-tenses.hint.made-future-perfect: "L'auxiliaire au «futuro» donne le «futuro anteriore». Il faut un autre temps."
g4-tenses.hint.same-ending: 'Regarde la fin du verbe. À quel temps «amare» finit-il de la même façon ?'
g4-tenses.hint.letter-v: 'Regarde les terminaisons. Un des deux temps se reconnaît à son V : lequel ?'
g4-tenses.hint.now-or-then: 'Essaie le verbe avec «adesso» et avec «tanto tempo fa». Lequel convient ?'
g4-tenses.hint.read-auxiliary: "Trouve l'auxiliaire et regarde son temps. Quel temps composé forme-t-il ?"
g4-tenses.hint.known-verb: 'Conjugue un verbe italien facile au temps demandé. Quelle réponse lui ressemble ?'
g4-tenses.hint.like-imperfect: 'Le temps «imperfetto» est comme «amavo» et «temeva». Il faut un autre temps.'
g4-tenses.hint.like-remote: 'Le temps «passato remoto» est comme «amò» et «amammo». Il faut un autre temps.'
g4-tenses.hint.like-future: 'Le temps «futuro» est comme «amerà» et «ameremo». Il faut un autre temps.'
g4-tenses.hint.no-auxiliary: 'Tu as choisi un temps composé, qui demande un auxiliaire. Y en a-t-il un ici ?'
g4-tenses.hint.same-person: 'Conjugue «amare» avec «lui». À quel temps finit-il comme le verbe de la phrase ?'
g4-moods.title: 'Les modes du verbe'
g4-moods.instruction.sort-verbs: 'Mets chaque verbe dans son groupe.'
g4-moods.hint.real-or-not: 'Regarde la terminaison. Le fait est-il certain, ou arriverait-il seulement à une condition ?'
g4-moods.hint.purpose: 'Le verbe exprime-t-il un fait certain, un espoir, un ordre ou ce qui arriverait ?'
g4-moods.hint.indicative: "L'«indicativo» dit un fait certain, comme «amo» ou «amerò». Ici, il faut un autre mode."
g4-moods.hint.conditional: 'Le «condizionale» dit ce qui arriverait, comme «amerei». Ici, il faut un autre mode.'
g4-moods.hint.subjunctive: 'Le «congiuntivo» dit un doute, un espoir ou une condition avec «se». Et ce verbe ?'
g4-moods.hint.imperative: "L'«imperativo» donne un ordre ou un conseil à celui qui écoute. Ici, il faut un autre mode."
g4-moods.hint.person: "Le mode est bon, mais le verbe va avec un autre sujet. Regarde qui fait l'action."
g4-moods.hint.ending: 'Regarde comment finit chaque verbe. Repense aux terminaisons du «condizionale».'
g4-moods.hint.consequence: "Le «congiuntivo» va dans la partie avec «se». L'autre partie dit ce qui arriverait."
g4-moods.hint.each-verb: 'Lis un verbe à la fois. Dit-il un fait certain ou ce qui arriverait ?'
g4-moods.hint.order-or-not: 'Lis une phrase à la fois. Donne-t-elle un ordre ou un conseil à celui qui écoute ?'
g4-moods.hint.try-bisogna: 'Mets «bisogna» à la place du premier verbe. Puis essaie chaque réponse dans l’espace.'
g4-moods.hint.try-advice: 'Essaie chaque verbe dans la phrase. Avec lequel donnes-tu un conseil ?'
g4-moods.hint.mood-and-person: "Ici, «se» demande le «congiuntivo», l'autre partie le «condizionale». Quel est le sujet ?"
g4-moods.hint.missing-part: 'La condition demande le «congiuntivo», la conséquence le «condizionale». Laquelle manque ?'
g4-moods.hint.quoted-ending: 'Regarde la fin du verbe entre guillemets. Quel mode a cette terminaison ?'
g4-irregular.title: 'Les verbes irréguliers'
g4-irregular.instruction.build-participle: 'Forme le participe passé avec les syllabes.'
g4-irregular.hint.subject: 'Répète le verbe avec «io», «tu», «lei», «noi», «voi», «loro». Regarde comment il change.'
g4-irregular.hint.other-subject: 'Cette forme va avec un autre sujet. Vérifie la personne et le nombre.'
g4-irregular.hint.other-verb: "C'est un autre verbe, qui lui ressemble seulement. Vérifie le sens."
g4-irregular.hint.participle: 'Ici, il faut un participe. Lis la phrase avec chaque forme : laquelle peut se dire ?'
g4-irregular.hint.stands-alone: "Cette forme s'utilise seule. Cherche celle qui va après «avere» ou «essere»."
g4-irregular.hint.not-regular: 'Ce verbe est irrégulier. Ajouter la terminaison ne suffit pas : le radical change aussi.'
g4-irregular.hint.which-tense: 'Le futur dit ce qui arrivera. Le «passato remoto» dit un fait fini depuis longtemps.'
g4-irregular.hint.other-tense: 'Cette forme est à un autre temps. Relis quel temps tu dois chercher.'
g4-irregular.hint.same-meaning: 'Pense à ce qui se passe dans la phrase. Quel infinitif dit la même chose ?'
g4-irregular.hint.whole-verb: 'Complète la phrase à voix haute. Puis découpe ton participe en syllabes.'
g4-irregular.hint.find-infinitive: 'Redis la phrase avec «devo» et un infinitif. Quel infinitif parle de la même chose ?'
g4-irregular.hint.other-ending: 'Les participes ne finissent pas tous par «-to». Pense à la façon dont «prendere» change.'
g4-irregular.hint.find-subject: 'Trouve le sujet de la phrase. Puis essaie chaque forme avec ce sujet.'
g4-irregular.hint.after-io: "Essaie chaque forme après «io». Puis vérifie qu'elle vient bien de «potere»."
g4-irregular.hint.after-ho: "Essaie chaque forme après «ho». Puis vérifie qu'elle vient bien de ce verbe."
g4-irregular.hint.irregular-participle: 'Il faut un participe. Celui-ci est irrégulier : il ne finit ni par «-ito» ni par «-uto».'
g4-irregular.hint.each-verb: 'Dis chaque verbe au passé, avec «ho» devant. Lequel devient «scelto» ?'
g4-irregular.hint.future-subject: "Essaie chaque forme avec «domani». Puis vérifie qu'elle va avec le sujet."
g4-irregular.hint.future-verb: "Essaie chaque forme avec «domani». Puis vérifie que c'est le même verbe."
g4-irregular.hint.future-root: 'Essaie chaque forme avec «domani». Souviens-toi : au futur, ce verbe change de radical.'
g4-irregular.hint.past-subject: 'Le fait est arrivé une fois, il y a longtemps. Vérifie aussi le sujet.'
g4-irregular.hint.past-root: "Trouve l'infinitif de «sanno». Au «passato remoto», son radical change."
g4-synonyms.title: 'Synonymes et contraires'
g4-synonyms.instruction.sort-pairs: 'Mets chaque paire dans son groupe.'
g4-synonyms.hint.think-opposite: 'Imagine ce que dit le mot. Puis imagine la situation contraire.'
g4-synonyms.hint.swap: "Mets un mot à la place de l'autre dans une phrase. Le sens reste-t-il le même ?"
g4-synonyms.hint.pairs: 'Regarde une paire à la fois. Les deux mots disent la même chose ou le contraire ?'
g4-synonyms.hint.is-similar: 'Ce mot a un sens proche. Toi, tu cherches le sens contraire.'
g4-synonyms.hint.is-opposite: 'Tu as choisi un sens contraire. Toi, tu cherches un sens proche.'
g4-synonyms.hint.unrelated: "Ce mot parle d'autre chose. Relis le mot entre guillemets."
g4-synonyms.hint.context: 'Le mot a plusieurs sens. Regarde de qui ou de quoi parle la phrase.'
g4-synonyms.hint.other-sense: "Cette réponse va dans d'autres phrases. Ici, le sens est différent."
g4-synonyms.hint.context-opposite: 'Cherche un mot qui dit le contraire. Mets-le dans la phrase : elle doit avoir du sens.'
g4-synonyms.hint.context-cards: 'Le mot a plusieurs sens. Regarde de qui ou de quoi parle chaque carte.'
g4-synonyms.hint.opposite-pair: 'Ces deux mots ont des sens opposés. Cherche deux mots de sens proche.'
g4-word-meanings.title: 'Les sens des mots'
g4-word-meanings.instruction.tap-general: 'Touche le mot le plus général.'
g4-word-meanings.instruction.both: 'Touche le mot qui complète les deux phrases.'
g4-word-meanings.instruction.meaning: 'Touche le sens du mot dans cette phrase.'
g4-word-meanings.instruction.dictionary: 'Touche la forme que tu trouves dans le dictionnaire.'
g4-word-meanings.instruction.figurative: 'Touche la phrase au sens figuré.'
g4-word-meanings.hint.kind: '«Mela» est une sorte de «frutto». «Frutto» est plus général. Fais le même test ici.'
g4-word-meanings.hint.narrow: 'Ce mot désigne une seule sorte. Cherche celui qui englobe tous les autres.'
g4-word-meanings.hint.inside: 'La pomme est une sorte de fruit, la peau non. Fais le même test avec chaque mot.'
g4-word-meanings.hint.around: 'Lis les mots voisins. Puis mets chaque sens à la place du mot.'
g4-word-meanings.hint.two: 'Essaie le mot dans la première phrase, puis dans la seconde. Il doit aller dans les deux.'
g4-word-meanings.hint.base: "Cherche les verbes à l'infinitif, les noms au singulier, les adjectifs au masculin singulier."
g4-word-meanings.hint.class: 'Regarde la phrase : ici, le mot est-il une action, une chose ou une qualité ?'
g4-word-meanings.hint.real: 'Imagine une photo de chaque phrase. Sur laquelle ne vois-tu pas ce que dit le mot ?'
g4-word-meanings.hint.like: 'La phrase compare deux choses. Quelle qualité ont-elles en commun ?'
g4-word-meanings.hint.group: "Ce mot désigne beaucoup de plantes ensemble. Cherche le nom d'une seule plante."
g4-word-meanings.hint.examples: "Un mot général en comprend d'autres. Pour quels mots peux-tu faire une liste ?"
g4-word-meanings.hint.each-sentence: 'Lis une phrase à la fois. Les mots voisins te disent de quoi on parle.'
g4-word-meanings.hint.verb-or-noun: "Si le mot est ici une action, cherche l'infinitif. Si c'est une chose, le singulier."
g4-word-meanings.hint.hidden: 'Lis une phrase à la fois. Si elle cache une comparaison, le sens est figuré.'
g4-word-meanings.hint.like-action: 'Le verbe cache une comparaison. Que fait-on vraiment avec un livre ?'
g4-word-meanings.hint.not-literal: "Ici, ce n'est pas vraiment ainsi. Entre les guillemets, il y a juste une comparaison."
g4-word-meanings.hint.wider: 'Ce mot est général, mais il y en a ici un encore plus général.'
g4-indirect-objects.title: 'Les compléments indirects'
g4-indirect-objects.instruction.tap-where: 'Touche la partie qui dit où.'
g4-indirect-objects.instruction.tap-when: 'Touche la partie qui dit quand.'
g4-indirect-objects.instruction.tap-whose: 'Touche la partie qui dit de qui («di chi»).'
g4-indirect-objects.instruction.tap-to-whom: 'Touche la partie qui dit à qui («a chi»).'
g4-indirect-objects.instruction.tap-with-whom: 'Touche la partie qui dit avec qui.'
g4-indirect-objects.instruction.tap-means: 'Touche le «complemento di mezzo».'
g4-indirect-objects.instruction.tap-cause: 'Touche le «complemento di causa».'
g4-indirect-objects.hint.ask: 'Lis une partie à la fois. Laquelle répond à la question de la consigne ?'
g4-indirect-objects.hint.place: "Le «complemento di luogo» répond à «dove?» (où ?). Regarde si on parle d'un lieu ici."
g4-indirect-objects.hint.time: "Le «complemento di tempo» répond à «quando?» (quand ?). Parle-t-on d'un moment ici ?"
g4-indirect-objects.hint.owner: 'Le «complemento di specificazione» dit de qui est une chose. Regarde la préposition.'
g4-indirect-objects.hint.receiver: "Le «complemento di termine» dit à qui. Regarde si quelqu'un reçoit quelque chose ici."
g4-indirect-objects.hint.company: "Le «complemento di compagnia» dit avec qui. Regarde si on est avec quelqu'un ici."
g4-indirect-objects.hint.means: "Le «complemento di mezzo» dit ce qu'on utilise. Y a-t-il un outil ou un véhicule ?"
g4-indirect-objects.hint.cause: 'Le «complemento di causa» répond à «perché?» (pourquoi ?). Y a-t-il une raison ici ?'
g4-indirect-objects.hint.other-question: 'Ces mots répondent à une autre question. Relis ce que tu dois chercher.'
g4-indirect-objects.hint.try-questions: 'Essaie les questions une par une. Réponds avec les mots entre guillemets : cela a-t-il du sens ?'
g4-indirect-objects.hint.is-subject: "C'est le sujet de la phrase. Relis ce que tu dois chercher."
g4-indirect-objects.hint.is-verb: "C'est le verbe, il dit ce qui se passe. Relis ce que tu dois chercher."
g4-indirect-objects.hint.person: "Entre les guillemets, on parle d'une personne. Choisis une question pour les personnes."
g4-indirect-objects.hint.where-when: "Réponds à «dov'è?» avec chaque carte. Si ça ne va pas, essaie «quando arrivi?»."
g4-indirect-objects.hint.whose-with: 'Réponds à «di chi è?» avec chaque carte. Si ça ne va pas, essaie «con chi giochi?».'
g4-indirect-objects.hint.last-words: 'Lis les derniers mots de chaque phrase. À quelle question répondent-ils ?'
g4-indirect-objects.hint.quoted: 'Relis toute la phrase. À quelle question répondent les mots entre guillemets ?'
g4-indirect-objects.hint.means-company: '«Mezzo» répond à «con che cosa?». «Compagnia» répond à «con chi?».'
g4-indirect-objects.hint.ask-why: "Demande «perché?» après chaque verbe. Si la phrase le dit, c'est un «complemento di causa»."
g4-attributes.title: "L'épithète («attributo»)"
g4-attributes.instruction.tap-attribute: "Touche l'épithète («attributo»)."
g4-attributes.instruction.tap-predicative: 'Touche le «nome del predicato».'
g4-attributes.hint.find-adjective: "Trouve les noms de la phrase. Puis cherche l'adjectif qui accompagne l'un d'eux."
g4-attributes.hint.is-noun: "Ce mot est un nom. L'«attributo» est l'adjectif qui accompagne un nom."
g4-attributes.hint.is-verb: 'Ce mot est un verbe et fait partie du prédicat. Cherche un adjectif.'
g4-attributes.hint.which-noun: "Trouve le nom que l'adjectif accompagne. Quelle est la fonction de ce nom dans la phrase ?"
g4-attributes.hint.subject-check: "Trouve le verbe et demande qui fait l'action. L'adjectif accompagne-t-il bien ce nom ?"
g4-attributes.hint.remove: "Enlève l'adjectif. Si la phrase devient incomplète, il faisait partie du prédicat."
g4-attributes.hint.with-essere: 'Le «nome del predicato» complète le verbe «essere». Regarde où est cet adjectif.'
g4-attributes.hint.with-noun: "L'«attributo» accompagne un nom. Regarde si cet adjectif complète le verbe «essere»."
g4-attributes.hint.remove-each: "Enlève un adjectif à la fois. Si la phrase reste complète, c'était un «attributo»."
g4-attributes.hint.predicative: 'Ici, le «nome del predicato» est un adjectif. Sans lui, la phrase est incomplète.'
g4-attributes.hint.time-check: "Le «complemento di tempo» dit quand. Le nom près de l'adjectif indique-t-il un moment ?"
g4-appositives.title: "L'apposition"
g4-appositives.instruction.tap-apposition: 'Touche le nom qui est en apposition.'
g4-appositives.instruction.tap-apposition-phrase: "Touche le groupe de mots avec l'apposition."
g4-appositives.instruction.tap-attribute: "Touche l'épithète («attributo»)."
g4-appositives.hint.two-nouns: "Cherche deux noms voisins qui désignent la même personne ou chose. L'un explique l'autre."
g4-appositives.hint.proper-name: "Ce nom est celui qu'on explique. Cherche le nom qui dit qui c'est ou ce que c'est."
g4-appositives.hint.is-verb: "Ici, il y a un verbe, qui est le prédicat. L'apposition, elle, est un nom."
g4-appositives.hint.other-thing: "L'apposition est à côté d'un autre nom et dit qui c'est ou ce que c'est. Est-ce le cas ici ?"
g4-appositives.hint.commas: "Après une virgule, cherche un nom qui dit qui est quelqu'un ou ce qu'est une chose."
g4-appositives.hint.noun-or-adjective: 'Regarde le mot qui accompagne le nom. Est-ce un autre nom ou un adjectif ?'
g4-appositives.hint.attribute: "L'«attributo» est un adjectif : il dit comment. Quel mot dit qui c'est ou ce que c'est ?"
g4-appositives.hint.apposition: "L'apposition est un nom : elle dit qui c'est ou ce que c'est. Quel mot dit comment c'est ?"
g4-appositives.hint.when-where: "Cette partie dit quand, où ou comment. L'apposition dit qui c'est ou ce que c'est."
g4-appositives.hint.needs-adjective: "L'«attributo» est un adjectif. Ton mot dit-il comment est quelqu'un ou quelque chose ?"
g4-appositives.hint.quoted-word: 'Regarde le mot entre guillemets. Est-ce un nom ou un adjectif ?'
g4-appositives.hint.find-adjective: "Trouve les noms de la phrase. Puis cherche l'adjectif qui accompagne l'un d'eux."
g4-appositives.hint.explained-noun: "Trouve l'apposition après la virgule. Quel nom accompagne-t-elle ?"
g4-appositives.hint.who-or-how: "L'apposition est un nom : elle dit qui c'est. L'«attributo» est un adjectif : il dit comment."
g5-relative.title: 'Les pronoms relatifs'
g5-relative.instruction.tap-replaced-noun: 'Touche le nom remplacé par «che».'
g5-relative.instruction.join-with-relative: 'Touche la phrase qui relie bien les deux.'
g5-relative.instruction.name-che: 'Quelle est la nature de «che» dans cette phrase ?'
g5-relative.instruction.sort-che: 'Mets chaque «che» dans son groupe.'
g5-relative.hint.look-back: 'Trouve «che» et reviens en arrière dans la phrase. Quel nom remplace-t-il ?'
g5-relative.hint.other-noun: 'Lis «che» et les mots juste après. À quel nom se rapportent-ils ?'
g5-relative.hint.no-repeat: 'Le pronom prend la place du nom : on ne répète pas ce nom.'
g5-relative.hint.preposition: 'Fais une phrase avec le nom avant le trou et le verbe après. Faut-il une préposition ?'
g5-relative.hint.che-alone: 'On utilise le pronom «che» quand il ne faut pas de préposition. En faut-il une ici ?'
g5-relative.hint.cui-preposition: "«Cui» s'utilise si le verbe demande une préposition, comme «a» ou «di». Est-ce le cas ici ?"
g5-relative.hint.try-quale: "Si «che» peut devenir «il quale», «la quale», «i quali» ou «le quali», c'est un pronom."
g5-relative.hint.noun-or-verb: 'Le pronom «che» remplace un nom. La conjonction complète des verbes comme «dire».'
g5-relative.hint.each-gap: 'Regarde une case à la fois. Y a-t-il une préposition juste avant ?'
g5-relative.hint.repeated-noun: 'Cherche le nom répété dans les deux phrases. Quand tu les relies, combien de fois le faut-il ?'
g5-relative.hint.which-preposition: 'Refais la phrase avec le nom. Quelle préposition utilises-tu ? La même va devant «cui».'
g5-relative.hint.extra-preposition: 'Regarde chaque espace : faut-il une préposition ? Si oui, est-elle déjà dans la phrase ?'
g5-relative.hint.before-gap: "Regarde le mot avant le trou. Quel pronom s'emploie après une préposition ?"
g5-relative.hint.before-pronoun: "Regarde le mot avant «che» ou «cui». Lequel des deux s'emploie après une préposition ?"
g5-relative.hint.before-noun: 'Le pronom remplace le nom répété. Y a-t-il une préposition devant ce nom ?'
g5-relative.hint.no-noun: 'La conjonction ne remplace pas un nom. Vérifie le «che» de chaque phrase.'
g5-relative.hint.whole-phrase: 'Fais une phrase avec «tieni i bottoni» et «scatola». Faut-il une préposition ?'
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
g5-interrogative.hint.read-reply: 'Lis la réponse. Puis cherche le pronom qui demande justement cette information.'
g5-interrogative.hint.person-or-thing: "Cette question parle-t-elle d'une personne ou d'une chose ? Compare avec la réponse."
g5-interrogative.hint.amount-or-choice: 'Cette question demande une quantité ou un choix ? Compare avec la réponse.'
g5-interrogative.hint.next-word: "Regarde le premier mot. S'il accompagne un nom, c'est un adjectif, sinon un pronom."
g5-interrogative.hint.alone-or-with-noun: "L'adjectif accompagne un nom. Le pronom est seul, à la place du nom."
g5-interrogative.hint.stands-alone: "Regarde le mot qui pose la question. C'est un pronom seulement s'il n'accompagne pas un nom."
g5-interrogative.hint.noun-and-mark: 'Regarde si le premier mot accompagne un nom. Puis regarde le signe à la fin.'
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
g5-non-finite.hint.participle: 'Le participe passé peut suivre «avere» ou «essere» : «ho lavato», «sono caduti».'
g5-non-finite.hint.verb-before: "«Avere» va avec le participe, «stare» avec le «gerundio», «dovere» avec l'infinitif."
g5-non-finite.hint.has-person: 'Ce verbe change avec la personne : «io», «tu», «lui» ou «lei». Les modes impersonnels, non.'
g5-non-finite.hint.count-words: 'Pour le temps, compte les mots du verbe. Pour le mode, regarde la fin du premier.'
g5-non-finite.hint.one-or-two: "L'infinitif et le «gerundio» ont un mot au présent et deux mots au passé."
g5-non-finite.hint.auxiliary: "Regarde la fin de l'auxiliaire : en «-ere», c'est un infinitif ; en «-endo», un «gerundio»."
g5-non-finite.hint.no-person: "Trouve les deux verbes, puis change la personne qui fait l'action. Quel verbe reste pareil ?"
g5-non-finite.hint.not-verb: "Le participe est une forme du verbe. Ce mot n'est pas un verbe."
g5-non-finite.hint.try-after: "Essaie chaque mot : l'infinitif peut suivre «devo», le «gerundio» peut suivre «sto»."
g5-non-finite.hint.end-in-o: 'Remplace la dernière lettre du mot par O. Puis essaie-le après «devo», «ho» et «sto».'
g5-non-finite.hint.ending-then-auxiliary: 'Pour le mode, regarde la fin du verbe. Pour le temps, compte les mots.'
g5-non-finite.hint.before-comma: 'Regarde le verbe avant la virgule. Y a-t-il un auxiliaire ? Si oui, comment finit-il ?'
g5-non-finite.hint.find-auxiliary: "Cherche les réponses avec un auxiliaire. Puis regarde la fin de l'auxiliaire."
g5-verb-kinds.title: 'Verbes transitifs, intransitifs et réfléchis'
g5-verb-kinds.instruction.tap-transitive: 'Touche le verbe transitif.'
g5-verb-kinds.instruction.tap-intransitive: 'Touche le verbe intransitif.'
g5-verb-kinds.instruction.tap-reflexive: 'Touche le verbe réfléchi.'
g5-verb-kinds.instruction.make-reflexive: 'Mets le pronom qui rend le verbe réfléchi.'
g5-verb-kinds.instruction.precise: 'Touche la réponse la plus précise.'
g5-verb-kinds.hint.object: 'Si les mots après le verbe répondent à «chi?» ou «che cosa?», le verbe est transitif.'
g5-verb-kinds.hint.not-object: 'Les mots qui disent où, quand, à qui ou avec qui ne sont pas un «complemento oggetto».'
g5-verb-kinds.hint.has-object: "Regarde bien : ici, quelqu'un ou quelque chose reçoit l'action, sans préposition."
g5-verb-kinds.hint.self: "L'action revient-elle sur celui qui la fait ? Essaie des mots comme «me stesso» ou «se stesso»."
g5-verb-kinds.hint.other: "Ici, l'action ne revient pas sur celui qui la fait : elle passe sur quelqu'un d'autre."
g5-verb-kinds.hint.person: 'Regarde le sujet. Le pronom doit désigner exactement la même personne.'
g5-verb-kinds.hint.steps: "Demande-toi si quelqu'un reçoit l'action. Si oui, est-ce le sujet lui-même ou un autre ?"
g5-verb-kinds.hint.subject: "Cherche d'abord qui fait l'action : le sujet peut aussi être après le verbe."
g5-verb-kinds.hint.something: 'Essaie chaque verbe avec «io» devant et «qualcosa» ou «qualcuno» après. Peut-on le dire ?'
g5-verb-kinds.hint.needs-pronoun: 'Un verbe réfléchi a un pronom comme «mi», «ti» ou «si». Y en a-t-il un dans cette phrase ?'
g5-verb-kinds.hint.not-verb: "Ce n'est pas un verbe. Cherche d'abord les mots qui disent une action."
g5-verb-kinds.hint.no-object: "Dis le sujet et le verbe, puis demande «che cosa?». S'il n'y a pas de réponse, il est intransitif."
g5-verb-kinds.hint.preposition: "Regarde les mots après le verbe. Un complément d'objet direct n'a pas de préposition."
g5-verb-kinds.hint.neither: "Cherche l'action qui ne passe pas sur un objet et ne revient pas sur celui qui la fait."
g5-verb-kinds.hint.does-or-receives: "Regarde le nom après le verbe : dit-il qui fait l'action ou qui la reçoit ?"
g5-voice.title: 'Voix active et voix passive'
g5-voice.instruction.subject-role: "Le sujet fait l'action («compie») ou la subit («subisce») ?"
g5-voice.instruction.tap-doer: "Touche qui fait l'action."
g5-voice.instruction.choose-passive: 'Touche la même phrase à la voix passive.'
g5-voice.instruction.complete-passive: 'Complète avec le présent passif.'
g5-voice.instruction.name-voice: 'La phrase est-elle active ou passive ?'
g5-voice.hint.find-subject: "Trouve le sujet. Fait-il l'action, ou est-ce quelqu'un d'autre qui la fait ?"
g5-voice.hint.who-acts: "Imagine la scène : qui fait l'action ? Au passif, on le trouve après «da», «dal», «dalla»."
g5-voice.hint.build-passive: "Celui qui subit l'action devient le sujet. Puis vérifie le temps et l'accord."
g5-voice.hint.same-tense: 'Il faut le présent : utilise «è» ou «sono», avec un seul participe.'
g5-voice.hint.agreement: "«Essere» et le participe s'accordent avec le sujet : regarde le genre et le nombre."
g5-voice.hint.same-doer: "Le sens ne doit pas changer : celui qui fait l'action va après «da»."
g5-voice.hint.turn-around: "Qui fait l'action ? Dans la phrase active, c'est le sujet. Dans la passive, il vient après «da»."
g5-voice.hint.essere-not-enough: "«Essere» ne suffit pas : la phrase est passive seulement si le sujet subit l'action."
g5-voice.hint.look-for-da: "Si le sujet subit l'action, celui qui la fait vient après «da». Est-ce le cas dans cette phrase ?"
g5-voice.hint.someone: "Dans la phrase, il y a une personne et un animal. Lequel des deux fait l'action ?"
g5-voice.hint.someone-else: "Le sujet subit l'action quand quelqu'un d'autre la fait. Imagine les deux scènes."
g5-voice.hint.present-passive: 'Utilise «essere» au présent et un seul participe. Accorde-les avec le sujet.'
g5-voice.hint.need-present: 'Regarde le temps du verbe «essere» : ici, il faut le présent.'
g5-voice.hint.present-agreement: "Utilise «essere» au présent. Puis vérifie l'accord avec le sujet."
g5-voice.hint.gender: 'En italien, le sujet est-il masculin ou féminin ? Regarde la fin du participe.'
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
g5-reported-speech.hint.same-moment: "Si tu racontes au passé, le présent devient l'imparfait : «canto» devient «cantava»."
g5-reported-speech.hint.before-or-after: 'Un fait déjà arrivé demande «aveva» ou «era». Un fait futur, «avrebbe» ou «sarebbe».'
g5-reported-speech.hint.whose: "Si c'est toi qui racontes, «mio» veut dire que c'est le tien. Le sens reste-t-il le même ?"
g5-reported-speech.hint.not-yet: "Avec ce verbe, le fait n'avait pas encore eu lieu. Est-ce le cas dans la phrase de départ ?"
g5-reported-speech.hint.done-or-to-come: 'Entre les guillemets, le fait est-il déjà arrivé ou futur ? Vérifie aussi la personne.'
g5-reported-speech.hint.after-che: 'Regarde le verbe après «che». Le fait a-t-il lieu avant, pendant ou après le récit ?'
g5-punctuation.title: 'La ponctuation dans la phrase'
g5-punctuation.instruction.tap-extra: 'Touche le morceau avec la virgule à enlever.'
g5-punctuation.instruction.gap-marks: 'Mets les bons signes dans les cases.'
g5-punctuation.hint.sides: 'Regarde avant et après chaque virgule. Ces morceaux doivent-ils rester ensemble ?'
g5-punctuation.hint.subject: 'On ne met pas de virgule entre le sujet et son verbe.'
g5-punctuation.hint.object: 'On ne met pas de virgule entre le verbe et son «complemento oggetto».'
g5-punctuation.hint.list: "Cette virgule sépare deux mots d'une liste : elle peut rester."
g5-punctuation.hint.before: "Lis jusqu'à la case. La phrase est-elle complète ou pas finie ? Qu'y a-t-il après ?"
g5-punctuation.hint.unfinished: 'Une partie qui commence par «se», «quando» ou «mentre» ne peut pas rester seule.'
g5-punctuation.hint.announce: 'Regarde si la première partie annonce une liste, une explication ou des paroles.'
g5-punctuation.hint.capital: 'Après un point, il faut une majuscule. Regarde comment commence le mot suivant.'
g5-punctuation.hint.question: "Le point d'interrogation se met seulement à la fin d'une question. Est-ce le cas ici ?"
g5-punctuation.hint.speech: "Trouve les paroles : qu'est-ce qui les annonce ? Où commencent-elles et où finissent-elles ?"
g5-punctuation.hint.semicolon: 'Le point-virgule va entre deux phrases qui peuvent rester seules. Est-ce le cas ici ?'
g5-punctuation.hint.first-mark: 'Lis chaque phrase et arrête-toi au premier signe. Les deux parties ont-elles un sens ?'
g5-punctuation.hint.no-comma: "Ce morceau n'a pas de virgule. Regarde les morceaux qui finissent par une virgule."
g5-punctuation.hint.two-parts: "Les deux parties peuvent-elles rester seules ? Regarde s'il y a une majuscule après l'espace."
g5-punctuation.hint.each-gap: 'Arrête-toi à chaque espace : la phrase reste en suspens, annonce quelque chose ou est finie ?'
g5-punctuation.hint.gap-calls: "Arrête-toi à chaque espace : on annonce quelque chose, on appelle quelqu'un ou on pose une question ?"
g5-punctuation.hint.gap-lists: "Regarde chaque espace : on y annonce quelque chose ou on sépare les mots d'une liste ?"
g5-punctuation.hint.after-colon: 'Regarde juste après les deux-points. Les paroles commencent-elles bien là ?'
g5-punctuation.hint.gap-asks: "Arrête-toi à chaque espace : y annonce-t-on quelque chose, ou est-ce la fin d'une question ?"
g5-punctuation.hint.gap-name: "Arrête-toi à chaque espace : y annonce-t-on quelque chose ou appelle-t-on quelqu'un ?"
g5-punctuation.hint.gap-waits: "Arrête-toi à chaque espace : la phrase reste-t-elle en suspens, ou est-ce la fin d'une question ?"
g5-word-families.title: 'Les familles de mots'
g5-word-families.instruction.choose-base: 'Touche le mot de base.'
g5-word-families.instruction.choose-outsider: "Touche le mot d'une autre famille."
g5-word-families.instruction.choose-relative: 'Touche le mot de la même famille.'
g5-word-families.instruction.tap-family: 'Touche les deux mots de la même famille.'
g5-word-families.instruction.sort-families: 'Mets chaque mot dans sa famille.'
g5-word-families.hint.find-root: "Cherche le radical : c'est le morceau qui reste pareil dans toute la famille."
g5-word-families.hint.derived: "Ce mot aussi a un morceau ajouté. Cherche celui d'où viennent les autres."
g5-word-families.hint.same-topic: "Un sens proche ne suffit pas : les mots d'une famille ont le même radical."
g5-word-families.hint.has-root: "Ce mot a le même radical que d'autres. Compare les lettres une par une."
g5-word-families.hint.explain: 'Vérifie deux choses : le radical est-il le même ? Le sens est-il lié ?'
g5-word-families.hint.look-alike: 'Des lettres qui se ressemblent ne suffisent pas. Le sens aussi doit être lié.'
g5-word-families.hint.linked: 'Ce mot a un sens lié. Cherche celui qui a seulement des lettres qui se ressemblent.'
g5-word-families.hint.find-base: "Cherche les mots qui ont le même radical. Lequel n'a pas de morceau ajouté ?"
g5-word-families.hint.root-in-each: 'Trouve le radical du mot entre guillemets. Écarte les réponses qui le contiennent.'
g5-word-families.hint.find-pair: 'Cherche deux mots qui ont le même radical et un sens lié.'
g5-prefixes.title: 'Les préfixes'
g5-prefixes.instruction.choose-prefix: 'Touche le préfixe du mot.'
g5-prefixes.instruction.tap-prefixed: 'Touche le mot qui a un préfixe.'
g5-prefixes.instruction.gap-opposite: 'Forme le contraire avec le bon préfixe.'
g5-prefixes.instruction.choose-opposite-prefix: 'Touche le préfixe qui forme le contraire.'
g5-prefixes.hint.remove-start: 'Enlève le morceau du début. Reste-t-il un mot entier, avec un sens lié ?'
g5-prefixes.hint.not-prefix: "Les premières lettres sont un préfixe seulement s'il reste un mot avec un sens lié."
g5-prefixes.hint.meaning: 'Pense au sens de chaque préfixe. Puis essaie les mots dans la phrase.'
g5-prefixes.hint.again: '«Ri-» veut dire de nouveau : il indique une action qui se répète.'
g5-prefixes.hint.before: "«Pre-» veut dire avant : il indique quelque chose qui arrive à l'avance."
g5-prefixes.hint.opposite: 'Ici, le préfixe «s-» forme le contraire du mot de base.'
g5-prefixes.hint.first-letter: "Regarde la première lettre du mot de base : le préfixe dépend d'elle."
g5-prefixes.hint.in-changes: 'Devant certaines lettres, le N de «in-» change. Comment commence le mot de base ?'
g5-prefixes.hint.same-prefix: "Détache le préfixe. Que veut-il dire dans d'autres mots que tu connais ?"
g5-prefixes.hint.remove-both: "Essaie d'enlever un morceau, puis l'autre. Il doit rester un mot de sens lié."
g5-prefixes.hint.remove-each: 'Enlève le début de chaque mot. Où reste-t-il un mot de sens lié ?'
g5-prefixes.hint.each-prefix: "Détache le préfixe de chaque mot. Que veut-il dire dans d'autres mots que tu connais ?"
g5-prefixes.hint.other-prefix: 'Pour ce sens, il faut un autre préfixe. Regarde comment le mot commence.'
g5-prefixes.hint.only-im: "«Im-» s'emploie seulement devant M, P, B. Comment commence le mot de base ?"
g5-prefixes.hint.only-il: "«Il-» s'emploie seulement devant L. Comment commence le mot de base ?"
g5-prefixes.hint.only-ir: "«Ir-» s'emploie seulement devant R. Comment commence le mot de base ?"
g5-suffixes.title: 'Les suffixes'
g5-suffixes.instruction.gap-suffix: 'Mets le bon suffixe dans la case.'
g5-suffixes.instruction.choose-suffix: 'Touche le suffixe du mot.'
g5-suffixes.instruction.tap-job: 'Touche le métier formé avec un suffixe.'
g5-suffixes.hint.find-base: 'Trouve le radical du mot de base. Le suffixe est le morceau qui vient après.'
g5-suffixes.hint.root-whole: "Enlève la dernière voyelle du mot de base : il reste le radical. Qu'y a-t-il après ?"
g5-suffixes.hint.person-or-place: 'Demande-toi ce que désigne chaque mot : une personne qui travaille, une chose ou un lieu ?'
g5-suffixes.hint.person: '«-aio», «-ista» et «-iere» désignent souvent la personne qui fait un métier.'
g5-suffixes.hint.place: '«-eria» désigne souvent un lieu, comme un magasin ou un atelier.'
g5-suffixes.hint.which-class: "Essaie chaque réponse dans la phrase. Le suffixe t'indique la nature du mot."
g5-suffixes.hint.not-person: 'Ce mot ne désigne pas une personne. Pense à la fin des noms de métiers en italien.'
g5-suffixes.hint.each-suffix: 'Regarde chaque suffixe et pense à des mots qui finissent ainsi. Quelle est leur nature ?'
g5-suffixes.hint.names-or-describes: "Essaie chaque mot : est-ce le nom d'une chose, ou dit-il comment est une chose ?"
g5-suffixes.hint.job-ending: "Il faut un nom de métier. Pense à la fin d'autres noms de métiers en italien."
g5-suffixes.hint.find-job: "Cherche un mot qui désigne une personne et vient d'un autre mot de la phrase."
g5-suffixes.hint.not-job: 'Ici, ce suffixe ne forme pas un nom de métier. Essaie avec un autre.'
g5-suffixes.hint.who-or-where: 'Faut-il ici une personne ou un lieu ? Pense à des mots qui finissent comme les réponses.'
g5-suffixes.hint.same-suffix: "Pense à d'autres mots avec le même suffixe : désignent-ils des personnes ou des lieux ?"
g5-suffixes.hint.is-verb: 'Avec ce suffixe, le mot est un verbe : il dit une action.'
g5-suffixes.hint.is-adverb: 'Avec ce suffixe, le mot est un adverbe : il dit comment on fait quelque chose.'
g5-suffixes.hint.is-noun: 'Avec ce suffixe, le mot est un nom : tu peux mettre un article devant.'
g5-suffixes.hint.is-adjective: 'Avec ce suffixe, le mot est un adjectif : il dit comment est quelque chose.'
g5-compounds.title: 'Mots dérivés et composés'
g5-compounds.instruction.join: 'Forme le mot composé.'
g5-compounds.instruction.piece: 'Mets le bon morceau dans la case.'
g5-compounds.hint.inside: "Cherche le radical. Si le mot vient d'un autre mot de sa famille, il est dérivé."
g5-compounds.hint.has-base: 'Dans ce mot, il y en a un plus court, avec un morceau ajouté.'
g5-compounds.hint.no-base: 'Si tu enlèves un morceau à ce mot, il ne reste pas un mot de sa famille.'
g5-compounds.hint.two: 'Coupe chaque mot en deux. Les deux morceaux sont-ils des mots entiers ?'
g5-compounds.hint.job: "Que fait-il, ou à quoi sert-il ? Mets d'abord le verbe qui le dit, puis le nom."
g5-compounds.hint.front: 'Enlève le préfixe de chaque mot, puis remets-le. Comment le sens change-t-il ?'
g5-compounds.hint.end: 'Pense à des mots que tu connais avec le même suffixe. Que veulent-ils dire ?'
g5-compounds.hint.pieces: 'Coupe le mot en deux. Regarde chaque morceau : est-ce un nom, un verbe ou un adjectif ?'
g5-compounds.hint.primitive: "Un mot simple ne vient pas d'un autre mot. Écarte ceux qui ont un morceau ajouté."
g5-compounds.hint.formed: 'Lis le mot que tu as formé. Son sens convient-il dans cette phrase ?'
g5-compounds.hint.define: "Essaie d'expliquer ce que veut dire le mot. De quelle réponse as-tu besoin pour cela ?"
g5-compounds.hint.try-each: "Essaie chaque morceau dans l'espace. Lequel donne au mot le sens que tu cherches ?"
g5-word-classes.title: 'Les classes de mots'
g5-word-classes.instruction.tap-invariable: 'Touche le mot invariable.'
g5-word-classes.instruction.tap-variable: 'Touche le mot variable.'
g5-word-classes.instruction.tap-abstract: 'Touche le nom abstrait.'
g5-word-classes.instruction.tap-concrete: 'Touche le nom concret.'
g5-word-classes.hint.change: "Essaie de changer chaque mot : d'un à plusieurs, ou du masculin au féminin. Tu y arrives ?"
g5-word-classes.hint.changes: 'Ce mot peut changer de forme : essaie de le mettre au pluriel ou au singulier.'
g5-word-classes.hint.stays: "Ce mot reste toujours pareil : il n'a ni pluriel ni féminin."
g5-word-classes.hint.senses: "Regarde chaque nom : désigne-t-il quelqu'un ou quelque chose que tu peux toucher, ou non ?"
g5-word-classes.hint.body: "Ce nom désigne quelqu'un ou quelque chose que tu peux toucher."
g5-word-classes.hint.idea: "Ce nom désigne un sentiment, une qualité ou une idée : cela n'a pas de corps."
g5-word-classes.hint.noun: "Cherche d'abord les noms : tu peux mettre un article devant."
g5-word-classes.hint.time: 'Essaie de mettre la phrase au passé. Ce mot change-t-il ?'
g5-word-classes.hint.leans: 'Regarde à quoi le mot se rattache : accompagne-t-il un nom ou un verbe ?'
g5-word-classes.hint.example: 'Pense à un mot italien de chaque sorte. Ce mot peut-il changer de forme ?'
g5-word-classes.hint.article: "Regarde ce qui vient avant ce mot : y a-t-il un article qui l'accompagne ?"
g5-word-classes.hint.how: 'Un adverbe accompagne le verbe. Dans quelle phrase le mot dit-il «in che modo» (comment) ?'
g5-word-classes.hint.not-noun: 'Ce mot est un verbe. Tu cherches un nom.'
g5-word-classes.hint.prepositions: 'Répète les prépositions : «di, a, da, in, con, su, per, tra, fra». Ce mot en fait-il partie ?'
g5-word-classes.hint.plural-sentence: 'Mets toute la phrase au pluriel. Quel mot ne change pas ?'
g5-word-classes.hint.find-abstract: "Cherche d'abord les noms. Lequel désigne quelque chose qui n'a pas de corps ?"
g5-word-classes.hint.is-adjective: "Ce mot dit comment est quelqu'un : c'est un adjectif. Tu cherches un nom."
g5-word-classes.hint.both-numbers: 'Essaie la phrase au singulier et au pluriel. Un adjectif change, un adverbe non.'
g5-word-classes.hint.thing-or-quality: 'Ici, le mot désigne-t-il une chose, ou dit-il comment est une chose ?'
g5-word-classes.hint.with-or-instead: "L'article accompagne un nom. Le pronom remplace un nom."
g5-word-classes.hint.each-past: "Mets chaque phrase au passé. Le mot entre guillemets ne change que si c'est un verbe."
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
g5-grammar-analysis.hint.noun-or-verb: 'Un nom peut avoir un article. Un verbe change avec la personne et le temps.'
g5-grammar-analysis.hint.adjective-or-adverb: "L'adjectif s'accorde avec un nom. L'adverbe dit comment, où, quand ou combien."
g5-grammar-analysis.hint.with-or-instead: 'Les articles et les adjectifs accompagnent un nom. Le pronom remplace le nom.'
g5-grammar-analysis.hint.small-words: 'La préposition ouvre un complément. La conjonction peut relier deux phrases.'
g5-grammar-analysis.hint.gender-number: "Regarde l'article et les mots voisins : masculin ou féminin ? Singulier ou pluriel ?"
g5-grammar-analysis.hint.verb-form: "Regarde la fin du verbe. Qui fait l'action ? Quand ?"
g5-grammar-analysis.hint.read-article: "Regarde l'article devant le nom : il te dit le genre et le nombre."
g5-grammar-analysis.hint.who-and-when: 'Mets «io», «tu», «lui», «noi», «voi» ou «loro» devant le verbe. Lequel va bien ?'
g5-grammar-analysis.hint.noun-kind: 'Vérifie un morceau à la fois : désigne-t-il une chose ou un groupe ? Quel est son article ?'
g5-grammar-analysis.hint.certain-or-not: 'Regarde le mode : le fait va-t-il arriver à coup sûr, ou est-ce seulement un souhait ?'
g5-grammar-analysis.hint.is-article: 'Ce mot est un article : il est devant un nom. Regarde les autres mots.'
g5-grammar-analysis.hint.persons: '«Io» et «noi» sont la première personne, «tu» et «voi» la deuxième, «lui» et «loro» la troisième.'
g5-grammar-analysis.hint.agrees: "L'adjectif a le genre de son nom. Quel article italien mets-tu devant ce nom ?"
g5-grammar-analysis.hint.prepositions: 'Répète les prépositions : «di, a, da, in, con, su, per, tra, fra». Ce mot en fait-il partie ?'
g5-grammar-analysis.hint.articles: 'Répète les articles : «il, lo, la, i, gli, le, un, uno, una». Ce mot en fait-il partie ?'
g5-grammar-analysis.hint.not-noun: "Ce mot n'est pas un nom. Cherche d'abord les noms, puis regarde leurs articles."
g5-grammar-analysis.hint.not-verb: "Ce mot n'est pas un verbe. Cherche d'abord les mots qui disent une action."
g5-grammar-analysis.hint.happened: 'Pense à cette action : est-elle déjà arrivée ou doit-elle encore arriver ?'
g5-grammar-analysis.hint.auxiliary: "Au «trapassato prossimo», l'auxiliaire est à l'«imperfetto», comme «aveva». Est-ce le cas ici ?"
g5-grammar-analysis.hint.one-or-many: 'Regarde le nom qui suit : désigne-t-il une seule personne ou plusieurs ?'
g5-grammar-analysis.hint.find-adjective: "Trouve d'abord les noms. Puis cherche le mot qui en décrit un."
g5-grammar-analysis.hint.is-noun: 'Ce mot est un nom. Regarde les autres mots.'
g5-grammar-analysis.hint.is-verb: 'Ce mot est un verbe : il dit une action. Regarde les autres mots.'
g5-grammar-analysis.hint.is-adverb: 'Ce mot est un adverbe : il dit quand. Regarde les autres mots.'
g5-grammar-analysis.hint.is-preposition: 'Ce mot est une préposition : il ouvre un complément. Regarde les autres mots.'
g5-grammar-analysis.hint.adjective-test: "Un adjectif dit comment est quelqu'un ou quelque chose. Ce mot le dit-il ?"
g5-grammar-analysis.hint.adverb-test: 'Un adverbe dit comment, où ou quand. Ce mot le dit-il ?'
g5-grammar-analysis.hint.verb-test: 'Un verbe se conjugue avec «io», «tu», «noi». Peux-tu le faire avec ce mot ?'
g5-grammar-analysis.hint.like-amare: 'Conjugue «amare» à chacun de ces temps. Quelle forme ressemble au verbe de la phrase ?'
g5-grammar-analysis.hint.one-word: 'Au présent, le verbe est un seul mot. Combien de mots y a-t-il entre guillemets ?'
g5-grammar-analysis.hint.find-future: 'Trouve les verbes. Lequel dit une action qui doit encore arriver ?'
g5-grammar-analysis.hint.article-number: "Regarde l'article de chaque carte : sert-il pour un seul ou pour plusieurs ?"
g5-grammar-analysis.hint.mood-person: "Le verbe dit-il un fait sûr ou un souhait ? Et qui fait l'action ?"
g5-grammar-analysis.hint.article-check: "Le mot accompagne-t-il le nom d'une chose précise ? Vérifie aussi le genre et le nombre."
g5-grammar-analysis.hint.thing-or-quality: "Le mot désigne-t-il une chose ou la décrit-il ? Pour le genre, regarde le mot d'avant."
g5-grammar-analysis.hint.with-noun-number: 'Le mot accompagne-t-il un nom ou le remplace-t-il ? Est-il singulier ou pluriel ?'
g5-grammar-analysis.hint.word-before: "Regarde le mot d'avant : est-ce un article ? Est-il singulier ou pluriel ?"
g5-grammar-analysis.hint.which-gender: "Regarde l'article devant ce mot : est-il masculin ou féminin ?"
g5-grammar-analysis.hint.which-number: "Regarde l'article devant ce mot : est-il au singulier ou au pluriel ?"
g5-grammar-analysis.hint.pronoun-test: 'Un pronom remplace un nom. Ce mot remplace-t-il un nom ?'
g5-minimal-sentence.title: 'La phrase minimale'
g5-minimal-sentence.instruction.tap-expansions: 'Touche toutes les expansions.'
g5-minimal-sentence.instruction.tap-minimal: 'Touche tous les morceaux de la phrase minimale.'
g5-minimal-sentence.instruction.tap-needed: 'Touche le complément nécessaire au verbe.'
g5-minimal-sentence.instruction.complete: 'Complète la phrase minimale.'
g5-minimal-sentence.instruction.label: 'Mets sur chaque morceau son étiquette.'
g5-minimal-sentence.instruction.tap-subject: 'Touche le sujet.'
g5-minimal-sentence.hint.core: "Ce morceau dit l'action ou qui la fait : sans lui, la phrase perd une partie nécessaire."
g5-minimal-sentence.hint.extra: "Ici, il y a une information en plus : le verbe n'en a pas besoin."
g5-minimal-sentence.hint.missing: "Cherche l'action et qui la fait : il faut les deux."
g5-minimal-sentence.hint.stop: 'Dis seulement le sujet et le verbe, puis arrête-toi. Reste-t-il une question sans réponse ?'
g5-minimal-sentence.hint.not-complement: 'Le sujet et le prédicat ne sont pas des compléments. Regarde les autres morceaux.'
g5-minimal-sentence.hint.order: "Le prédicat est le verbe. Le sujet fait l'action et peut aussi être après le verbe."
g5-minimal-sentence.hint.agree: "Passe le verbe du singulier au pluriel, ou l'inverse : le sujet change avec lui."
g5-minimal-sentence.hint.anything-else: 'Trouve le sujet et le prédicat. La phrase donne-t-elle aussi une information en plus ?'
g5-minimal-sentence.hint.what-is-left: "Trouve d'abord le prédicat et le sujet. Puis regarde ce qui reste dans la phrase."
g5-minimal-sentence.hint.keep-core: "Cherche l'action et qui la fait. Laisse de côté toute information en plus."
g5-minimal-sentence.hint.open-question: 'Dis seulement le sujet et le verbe. Quelle question te vient ? Cherche la partie qui y répond.'
g5-minimal-sentence.hint.three-roles: "Le prédicat est le verbe. Le sujet fait l'action. Toute autre partie est un complément."
g5-logical-analysis.title: "L'analyse des fonctions"
g5-logical-analysis.instruction.tap-the-subject: 'Touche le sujet.'
g5-logical-analysis.instruction.choose-implied-subject: 'Touche le sujet sous-entendu.'
g5-logical-analysis.instruction.name-predicate: 'Le prédicat est-il verbal ou nominal ?'
g5-logical-analysis.instruction.name-role: 'Quelle est la fonction de la partie entre guillemets ?'
g5-logical-analysis.instruction.tap-the-object: "Touche le complément d'objet direct («complemento oggetto»)."
g5-logical-analysis.instruction.tap-the-recipient: 'Touche le «complemento di termine».'
g5-logical-analysis.instruction.tap-the-means: 'Touche le «complemento di mezzo».'
g5-logical-analysis.hint.verb-first: "Trouve le verbe. Le sujet s'accorde avec le verbe, même quand il n'est pas écrit."
g5-logical-analysis.hint.verb-person: "Essaie un pronom à la fois devant le verbe. Lequel s'accorde ?"
g5-logical-analysis.hint.subject-or-object: "Le sujet s'accorde avec le verbe. L'objet («oggetto») reçoit l'action, sans préposition."
g5-logical-analysis.hint.predicate-says: "Le prédicat dit ce que fait le sujet, où il est ? Ou bien comment il est, ce qu'il est ?"
g5-logical-analysis.hint.essere-test: "Il est nominal si «essere» dit comment est le sujet ou ce qu'il est. Sinon, il est verbal."
g5-logical-analysis.hint.ask-question: 'Chaque complément a sa question. À laquelle répond la partie entre guillemets ?'
g5-logical-analysis.hint.agrees: "Passe le verbe du singulier au pluriel, ou l'inverse. Quelle partie doit changer avec lui ?"
g5-logical-analysis.hint.with-whom: 'Pour chaque phrase, choisis la bonne question : avec qui, ou avec quoi ?'
g5-logical-analysis.hint.is-predicate: "C'est le verbe, donc le prédicat. Cherche parmi les autres parties de la phrase."
g5-logical-analysis.hint.before-or-after: "Le sujet peut être avant ou après le verbe. Ici, le verbe s'accorde-t-il avec un nom ?"
g5-logical-analysis.hint.who-acts: "Trouve le verbe. Puis demande-toi : qui fait l'action ?"
g5-logical-analysis.hint.find-object: "Trouve le verbe et qui fait l'action. Puis cherche qui ou ce qui la subit."
g5-logical-analysis.hint.find-means: "Le «complemento di mezzo» dit quel outil sert à faire l'action."
g5-logical-analysis.hint.find-recipient: 'Trouve le verbe. Quelle partie répond à la question «a chi» (à qui) ?'
g5-logical-analysis.hint.place-or-time: 'Lis une carte à la fois : dit-elle où ou quand ?'
g5-logical-analysis.hint.is-subject: "Cette partie dit qui fait l'action : c'est le sujet."
g5-logical-analysis.hint.is-object: "Cette partie dit ce qui subit l'action : c'est le complément d'objet direct."
g5-logical-analysis.hint.is-place: "Cette partie dit où : c'est un «complemento di luogo»."
g5-logical-analysis.hint.is-time: "Cette partie dit quand : c'est un «complemento di tempo»."
g5-logical-analysis.hint.place-test: '«Luogo» dit où. La partie entre guillemets indique-t-elle un lieu ?'
g5-logical-analysis.hint.time-test: '«Tempo» dit quand. La partie entre guillemets indique-t-elle un moment ?'
g5-logical-analysis.hint.recipient-test: '«Termine» dit «a chi» (à qui on donne). La partie entre guillemets le dit-elle ?'
g5-logical-analysis.hint.object-test: "L'objet direct n'a pas de préposition. Comment commence la partie entre guillemets ?"
g5-logical-analysis.hint.cause-test: '«Causa» dit pourquoi. La partie entre guillemets indique-t-elle une raison ?'
