title: I gradi dell'aggettivo
order: 4
picture: giraffe
restsOn: [g2-adjectives, g4-adverbs]
rule: 'Il comparativo confronta due termini: maggioranza (più), minoranza (meno), uguaglianza (come). Il superlativo relativo confronta con un gruppo. Il superlativo assoluto non fa confronti: altissimo.'
instructions:
  build-superlative: Forma il superlativo assoluto con le sillabe.
hints:
  more: Il comparativo di maggioranza ha «più» e confronta solo due termini. È così qui?
  less: Il comparativo di minoranza ha «meno» e confronta solo due termini. È così qui?
  equal: Il comparativo di uguaglianza ha «come» o «quanto». Guarda se qui ci sono.
  relative: Il superlativo relativo confronta con un gruppo. Guarda se qui c'è un gruppo.
  absolute: Il superlativo assoluto non fa confronti. Guarda se qui c'è un confronto.
  plain-form: 'Spiega la parola tra virgolette: usa «più» o «molto» e un aggettivo.'
  other-adjective: Questa forma ha un altro significato. Pensa all'aggettivo da cui parte.
  other-degree: Questo è un altro grado. Rileggi quale cerchi e guarda le parole del confronto.
  compares: Questa forma fa un confronto. Guarda se lo fa anche la parola tra virgolette.
  add-ending: Togli l'ultima vocale dell'aggettivo. Poi aggiungi «-issimo» o «-issima».
  next-words: Trova l'aggettivo. Guarda la parola che viene prima e quella che viene dopo.
  named-degree: Leggi quale comparativo serve. La qualità deve essere maggiore, minore o uguale?
  each-option: 'Spiega ogni risposta con parole semplici: usa «più» o «molto» e un aggettivo.'
  agreement: Il superlativo si accorda con il nome. Qui il nome è maschile o femminile?
  no-comparison: Questa forma è un superlativo assoluto e non fa confronti. Qui serve un confronto.
  other-comparative: Questo aggettivo ha un altro comparativo. Pensa a com'è un fratello «maggiore».
  two-terms: Il comparativo confronta solo due termini. Qui sono due o c'è tutto un gruppo?
  compare-with: Cerca un confronto. Se lo trovi, è tra due termini soli o con tutto un gruppo?
  group-or-not: Solo uno dei due superlativi fa un confronto con un gruppo. Guarda se c'è un gruppo.
  each-word: 'Spiega una parola alla volta: usa «più» o «molto» e un aggettivo.'
  second-term: Il comparativo confronta due cose. In ogni carta guarda se c'è la seconda.
  brother: Pensa a un fratello «maggiore». Com'è, rispetto agli altri fratelli?
  greater-or-smaller: Leggi quale comparativo serve. La qualità deve essere maggiore o minore?
lessons:
  1:
    schema:
      - picture: plus
        term: comparativo di maggioranza
        test: Prima dell'aggettivo c'è «più»?
        example: Il tram è <più> <lento:aggettivo> del treno.
      - picture: minus
        term: comparativo di minoranza
        test: Prima dell'aggettivo c'è «meno»?
        example: Il gatto è <meno> <pesante:aggettivo> del cane.
      - picture: heavy-equals-sign
        term: comparativo di uguaglianza
        test: Dopo l'aggettivo c'è «come» oppure «quanto»?
        example: Eva è <brava:aggettivo> <come> Lia.
    steps:
      - lapis: "Confronto due animali: è un comparativo. Trovo l'aggettivo."
        show: 'Il topo è più <leggero:aggettivo>

          del gatto.'
        picture: mouse
      - lapis: 'Non conta il senso di «leggero». Conta la parola accanto: «più».'
        show: "Il topo è <più> leggero\ndel gatto."
        picture: mouse
        silent: yes
      - lapis: Con «più» è sempre un comparativo di maggioranza.
        show: '<più> <leggero:aggettivo>

          maggioranza'
        picture: plus
        silent: yes
    practice:
      lapis: "Ora prova tu. Prima di «forte» c'è «meno»: tocca «Di minoranza»."
      type: choice
      prompt: "La volpe è meno forte dell'orso.

        Che comparativo è?"
      options: [Di maggioranza, Di minoranza, Di uguaglianza]
      answer: Di minoranza
      explanation: '«Meno forte» ha la parola «meno»: è un comparativo di minoranza.'
      signs: { meno forte: aggettivo }
  2:
    schema:
      - picture: balance-scale
        term: comparativo
        test: Confronta soltanto due persone o due cose?
        example: Eva è <più svelta di> Ugo.
      - picture: trophy
        term: superlativo relativo
        test: Confronta con un gruppo? Ha l'articolo, poi «più» o «meno».
        example: Eva è <la> bimba <più svelta> della classe.
      - picture: rocket
        term: superlativo assoluto
        test: 'Senza confronti: trovi «-issimo», «molto» o «stra-»?'
        example: Eva è svelt<issima>, <molto> svelta.
    steps:
      - lapis: 'Confronto la balena con un solo animale: è un comparativo.'
        show: 'La balena è <più grande>

          <dello squalo>.'
      - lapis: 'Ora la confronto con tutto un gruppo: è un superlativo relativo.'
        show: 'La balena è <la più grande>

          <degli animali>.'
      - lapis: 'Ora non la confronto con nessuno: è un superlativo assoluto.'
        show: La balena è grand<issima>.
    practice:
      lapis: 'Ora prova tu. «Della via» indica tutto un gruppo di case: tocca «Relativo».'
      type: choice
      prompt: 'È la casa più bassa della via.

        Che superlativo è?'
      options: [Assoluto, Relativo]
      answer: Relativo
      explanation: 'La casa è confrontata con tutte le case della via: è un superlativo relativo.'
      signs: { bassa: aggettivo }
  3:
    schema:
      - picture: thumbs-up
        term: buono
        test: 'Comparativo: più buono. Superlativo: buonissimo.'
        example: buono, <migliore:aggettivo>, <ottimo:aggettivo>
        say: 'Più buono si dice anche «migliore»: è un comparativo. Buonissimo si dice anche «ottimo»: è un superlativo assoluto.'
      - picture: thumbs-down
        term: cattivo
        test: 'Comparativo: più cattivo. Superlativo: cattivissimo.'
        example: cattivo, <peggiore:aggettivo>, <pessimo:aggettivo>
        say: Più cattivo si dice anche «peggiore». Cattivissimo si dice anche «pessimo».
      - picture: elephant
        term: grande
        test: 'Comparativo: più grande. Superlativo: grandissimo.'
        example: grande, <maggiore:aggettivo>, <massimo:aggettivo>
        say: Più grande si dice anche «maggiore». Grandissimo si dice anche «massimo».
      - picture: ant
        term: piccolo
        test: 'Comparativo: più piccolo. Superlativo: piccolissimo.'
        example: piccolo, <minore:aggettivo>, <minimo:aggettivo>
        say: Più piccolo si dice anche «minore». Piccolissimo si dice anche «minimo».
    steps:
      - lapis: '«Migliore» vuol dire «più buono». Confronta due cose: è un comparativo.'
        show: 'Il mio gelato è <migliore:aggettivo>,

          cioè <più buono>, del tuo.'
        silent: yes
      - lapis: 'Con «il» e un gruppo vuol dire «il più buono»: è un superlativo relativo.'
        show: 'Il mio gelato è

          <il migliore> di tutti.'
        picture: ice-cream
      - lapis: '«Ottimo» vuol dire «buonissimo». Non confronta: è un superlativo assoluto.'
        show: 'Il mio gelato è

          <ottimo:aggettivo>: <buonissimo>.'
        picture: ice-cream
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Massima» è il superlativo di «grande»: tocca «grandissima».'
      type: choice
      prompt: 'Serve la massima attenzione.

        Che cosa vuol dire «massima»?'
      options: [più grande, grandissima, piccolissima]
      answer: grandissima
      explanation: '«Massima» vuol dire grandissima: è un superlativo di «grande».'
      signs: { massima: aggettivo }
      look: [massima]
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: 'Il treno è più veloce della bici.

        Che comparativo è?'
      options: [Di maggioranza, Di uguaglianza, Di minoranza]
      answer: Di maggioranza
      hint: next-words
      wrongHints: { Di minoranza: less, Di uguaglianza: equal }
      clue: '«Più veloce»: la velocità del treno è maggiore, minore o uguale?'
      clueMarks: [più]
      explanation: '«Più veloce» dice che il treno supera la bici: è un comparativo di maggioranza.'
      signs: { più veloce: aggettivo }
    - id: 102
      type: sort
      instruction: sort-cards
      prompt: Comparativo di maggioranza o di minoranza?
      groups: [Maggioranza, Minoranza]
      options: [meno caro di, più caldo di, più lungo di, meno dolce di]
      answer: [più lungo di, più caldo di]
      hint: next-words
      clue: '«Più caldo» indica un calore maggiore. Che cosa indica «meno»?'
      clueMarks: [<meno> caro, <più> caldo]
      explanation: Con «più» il comparativo è di maggioranza. Con «meno» è di minoranza.
      signs: { caro: aggettivo, caldo: aggettivo }
    - id: 103
      type: choice
      instruction: choose-answer
      prompt: 'La collina è meno alta del monte.

        Che comparativo è?'
      options: [Di uguaglianza, Di minoranza, Di maggioranza]
      answer: Di minoranza
      hint: next-words
      wrongHints: { Di maggioranza: more, Di uguaglianza: equal }
      clue: "«Meno alta»: l'altezza della collina è maggiore, minore o uguale?"
      clueMarks: [meno]
      explanation: '«Meno alta» dice che la collina è più bassa del monte: è un comparativo di minoranza.'
      signs: { meno alta: aggettivo }
    - id: 104
      type: choice
      instruction: choose-answer
      prompt: 'Il cuscino è morbido come la lana.

        Che comparativo è?'
      options: [Di uguaglianza, Di maggioranza, Di minoranza]
      answer: Di uguaglianza
      hint: next-words
      wrongHints: { Di maggioranza: more, Di minoranza: less }
      clue: "«Morbido come la lana»: uno dei due supera l'altro o sono pari?"
      clueMarks: [come]
      explanation: '«Morbido come» mette alla pari cuscino e lana: è un comparativo di uguaglianza.'
      signs: { morbido: aggettivo }
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: 'Maggioranza: il lago è ___ profondo del fiume.'
      options: [più, meno]
      answer: più
      hint: greater-or-smaller
      wrongHints: { meno: other-degree }
      clue: 'Maggioranza: il lago supera il fiume. Come lo dico?'
      clueMarks: [Maggioranza]
      explanation: '«Più profondo» dice che il lago supera il fiume: è un comparativo di maggioranza.'
      signs: { più profondo: aggettivo }
    - id: 106
      type: sort
      instruction: sort-cards
      prompt: Comparativo di uguaglianza o di maggioranza?
      groups: [Uguaglianza, Maggioranza]
      options: [più freddo del marmo, più duro del legno, più scuro del caffè, bianco come il latte]
      answer: [bianco come il latte]
      hint: next-words
      clue: "«Bianco come il latte»: uno supera l'altro o sono pari?"
      clueMarks: [come, <più> duro]
      explanation: 'Con «come» il comparativo è di uguaglianza. Con «più» è di maggioranza.'
      signs: { bianco: aggettivo, duro: aggettivo }
    - id: 107
      type: choice
      instruction: choose-sentence
      prompt: Dove c'è un comparativo di minoranza?
      options:
        [Il miele è dolce come lo zucchero., Il tè è meno caldo del brodo., Il sole è più grande della luna.]
      answer: Il tè è meno caldo del brodo.
      hint: next-words
      wrongHints:
        { Il sole è più grande della luna.: other-degree, Il miele è dolce come lo zucchero.: other-degree }
      clue: In quale frase la prima cosa è superata dalla seconda?
      clueMarks: [come, meno, più]
      explanation: '«Meno caldo del brodo» ha la parola «meno»: è un comparativo di minoranza.'
      signs: { meno caldo: aggettivo }
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: "Uguaglianza:\nUgo è ___ Mei."
      options: [meno allegro di, allegro come, più allegro di]
      answer: allegro come
      hint: named-degree
      wrongHints: { più allegro di: other-degree, meno allegro di: other-degree }
      clue: 'Uguaglianza: Ugo e Mei sono allegri allo stesso modo.'
      clueMarks: [Uguaglianza]
      explanation: '«Allegro come» mette alla pari Ugo e Mei: è un comparativo di uguaglianza.'
      signs: { allegro: aggettivo }
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: 'Il nuoto è divertente quanto il calcio.

        Che comparativo è?'
      options: [Di minoranza, Di maggioranza, Di uguaglianza]
      answer: Di uguaglianza
      hint: next-words
      wrongHints: { Di maggioranza: more, Di minoranza: less }
      clue: "Il nuoto e il calcio: uno supera l'altro o sono pari?"
      clueMarks:
        - quanto
      explanation: '«Divertente quanto» mette alla pari nuoto e calcio: è un comparativo di uguaglianza.'
      signs: { divertente: aggettivo }
    - id: 110
      type: sort
      instruction: sort-cards
      prompt: Comparativo di minoranza o di uguaglianza?
      groups: [Minoranza, Uguaglianza]
      options: [meno aspro del limone, utile quanto un libro, verde come l'erba, meno stanco di te]
      answer: [meno stanco di te, meno aspro del limone]
      hint: next-words
      clue: '«Utile quanto un libro»: è meno utile o utile allo stesso modo?'
      clueMarks: [quanto, <meno> aspro]
      explanation: 'Con «meno» il comparativo è di minoranza. Con «come» o «quanto» è di uguaglianza.'
      signs: { utile: aggettivo, aspro: aggettivo }
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: 'Minoranza: la via è ___ larga della piazza.'
      options: [più, meno]
      answer: meno
      hint: greater-or-smaller
      wrongHints: { più: other-degree }
      clue: 'Minoranza: la via è stretta, la piazza è larga.'
      clueMarks: [Minoranza]
      explanation: '«Meno larga» dice che la via è più stretta della piazza: è un comparativo di minoranza.'
      signs: { meno larga: aggettivo }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: "La formica è più piccola dell'ape.

        Che comparativo è?"
      options: [Di minoranza, Di maggioranza, Di uguaglianza]
      answer: Di maggioranza
      hint: next-words
      wrongHints: { Di minoranza: less, Di uguaglianza: equal }
      clue: Copro «piccola» e resta «più». Quale comparativo si forma così?
      clueMarks: [più]
      explanation: 'Conta la parola «più», non il significato di «piccola»: è un comparativo di maggioranza.'
      signs: { più piccola: aggettivo }
    - id: 113
      type: choice
      instruction: choose-answer
      picture: honeybee
      prompt: L'ape è meno lenta del bruco. Che comparativo è?
      say: L'ape è meno lenta del bruco. Che comparativo è?
      options: [Di maggioranza, Di minoranza, Di uguaglianza]
      answer: Di minoranza
      hint: next-words
      wrongHints: { Di maggioranza: more, Di uguaglianza: equal }
      clue: Copro «lenta» e resta «meno». Quale comparativo si forma così?
      clueMarks: [meno]
      explanation: 'Conta la parola «meno», non chi è più veloce: è un comparativo di minoranza.'
      signs: { meno lenta: aggettivo }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "L'acqua del lago è freddissima.

        Che superlativo è?"
      options: [Assoluto, Relativo]
      answer: Assoluto
      hint: group-or-not
      wrongHints: { Relativo: relative }
      clue: "Vuol dire «molto fredda». C'è un confronto?"
      clueMarks: [fredd<issima>]
      explanation: '«Freddissima» non fa confronti con un gruppo: è un superlativo assoluto.'
      signs: { freddissima: aggettivo }
    - id: 202
      type: sort
      instruction: sort-cards
      prompt: Superlativo assoluto o relativo?
      groups: [Assoluto, Relativo]
      options: [molto lungo, la più lunga di tutte, il più lento di tutti, lentissimo]
      answer: [lentissimo, molto lungo]
      hint: group-or-not
      clue: "«Lentissimo», «il più lento di tutti»: dov'è il gruppo?"
      clueMarks: [lent<issimo>, di tutti]
      explanation: "«Lentissimo» e «molto lungo» sono assoluti: non c'è il confronto con un gruppo."
      signs: { lentissimo: aggettivo, molto lungo: aggettivo }
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: 'Questa è la torre più antica della città.

        Che superlativo è?'
      options: [Relativo, Assoluto]
      answer: Relativo
      hint: group-or-not
      wrongHints: { Assoluto: absolute }
      clue: La città ha tante torri. Questa le supera tutte?
      clueMarks: [più antica, della città]
      explanation: 'La torre è confrontata con tutte le torri della città: è un superlativo relativo.'
      signs: { più antica: aggettivo }
    - id: 204
      type: syllable
      instruction: build-superlative
      picture: cityscape
      prompt: Un grattacielo molto alto è…
      say: Un grattacielo molto alto è…
      options: [tis, ma, al, mo, si]
      answer: [al, tis, si, mo]
      hint: add-ending
      wrongHints: { ma: agreement }
      clue: Molto lento è «lentissimo». Faccio così con «alto».
      clueMarks: [molto alto]
      explanation: '«Altissimo» vuol dire molto alto: è il superlativo assoluto di «alto».'
      signs: { alto: aggettivo }
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: 'Il film è molto divertente.

        Qual è il grado?'
      options: [Superlativo relativo, Superlativo assoluto, Comparativo di maggioranza]
      answer: Superlativo assoluto
      hint: compare-with
      wrongHints: { Superlativo relativo: relative, Comparativo di maggioranza: more }
      clue: Dico che il film diverte molto. Parlo anche di altri film?
      clueMarks: [molto]
      explanation: '«Molto divertente» vale come «divertentissimo»: è un superlativo assoluto.'
      signs: { molto divertente: aggettivo }
    - id: 206
      type: sort
      instruction: sort-cards
      prompt: Comparativo o superlativo relativo?
      groups: [Comparativo, Superlativo]
      options: [il più calmo di tutti, il meno caro di tutti, la più dolce di tutte, più calmo di Luca]
      answer: [più calmo di Luca]
      hint: compare-with
      clue: '«Di Luca», «di tutti»: una persona sola o un gruppo?'
      clueMarks: [di Luca, di tutti]
      explanation: '«Più calmo di Luca» confronta due persone. Le altre carte confrontano con un gruppo.'
      signs: { calmo: aggettivo }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: 'Lia è la più giovane del coro.

        Qual è il grado?'
      options: [Comparativo di maggioranza, Superlativo assoluto, Superlativo relativo]
      answer: Superlativo relativo
      hint: compare-with
      wrongHints: { Superlativo assoluto: absolute, Comparativo di maggioranza: more }
      clue: Nel coro sono in tanti. Confronto Lia con uno solo o con tutti?
      clueMarks: [la più, del coro]
      explanation: '«La più giovane» confronta Lia con tutto il coro: è un superlativo relativo.'
      signs: { la più giovane: aggettivo }
    - id: 208
      type: syllable
      instruction: build-superlative
      picture: party-popper
      prompt: Una festa molto bella è…
      say: Una festa molto bella è…
      options: [lis, mo, bel, ma, si]
      answer: [bel, lis, si, ma]
      hint: add-ending
      wrongHints: { mo: agreement }
      clue: Molto lenta è «lentissima». Faccio così con «bella».
      clueMarks: [molto bella]
      explanation: '«Bellissima» vuol dire molto bella: è il superlativo assoluto di «bella».'
      signs: { bella: aggettivo }
    - id: 209
      type: choice
      instruction: choose-sentence
      prompt: Dove c'è un superlativo relativo?
      options: [Questo gioco è più nuovo del mio., Questo gioco è nuovissimo., È il gioco più nuovo di tutti.]
      answer: È il gioco più nuovo di tutti.
      hint: compare-with
      wrongHints: { Questo gioco è più nuovo del mio.: other-degree, Questo gioco è nuovissimo.: relative }
      clue: «Del mio» è un gioco solo. Dove c'è tutto un gruppo?
      clueMarks: [del mio]
      explanation: '«Il gioco più nuovo di tutti» confronta un gioco con un gruppo: è un superlativo relativo.'
      signs: { nuovo: aggettivo }
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: Che tipo di superlativo è?
      groups: [Assoluto, Relativo]
      options: [strapieno, stanchissimi, il più buffo dei tre, molto gentile]
      answer: [stanchissimi, molto gentile, strapieno]
      hint: group-or-not
      clue: «Strapieno» vuol dire molto pieno. Dove c'è un gruppo?
      clueMarks: [<stra>pieno]
      explanation: Solo «il più buffo dei tre» confronta con un gruppo. Gli altri sono superlativi assoluti.
      signs: { strapieno: aggettivo, stanchissimi: aggettivo }
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: 'Luglio è più caldo di aprile.

        Qual è il grado?'
      options: [Superlativo assoluto, Comparativo di maggioranza, Superlativo relativo]
      answer: Comparativo di maggioranza
      hint: compare-with
      wrongHints: { Superlativo assoluto: absolute, Superlativo relativo: relative }
      clue: "Luglio, aprile: confronto due mesi o tutto l'anno?"
      clueMarks: [Luglio, aprile]
      explanation: '«Più caldo di» confronta solo due mesi: è un comparativo di maggioranza.'
      signs: { più caldo: aggettivo }
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: 'È il sentiero meno ripido di tutti.

        Qual è il grado?'
      options: [Superlativo assoluto, Superlativo relativo, Comparativo di minoranza]
      answer: Superlativo relativo
      hint: compare-with
      wrongHints: { Superlativo assoluto: absolute, Comparativo di minoranza: less }
      clue: 'Leggo «di tutti»: i sentieri sono solo due o sono tanti?'
      clueMarks: [il, di tutti]
      explanation: 'Il sentiero è confrontato con tutti gli altri: «il meno ripido» è un superlativo relativo.'
      signs: { meno ripido: aggettivo }
    - id: 213
      type: choice
      instruction: choose-answer
      picture: rocket
      prompt: Il razzo è velocissimo. Qual è il grado?
      say: Il razzo è velocissimo. Qual è il grado?
      options: [Superlativo relativo, Comparativo di maggioranza, Superlativo assoluto]
      answer: Superlativo assoluto
      hint: compare-with
      wrongHints: { Superlativo relativo: relative, Comparativo di maggioranza: more }
      clue: Dico che il razzo è molto veloce. Parlo anche di altri razzi?
      clueMarks: [veloc<issimo>]
      explanation: '«Velocissimo» finisce in «-issimo» e non fa confronti: è un superlativo assoluto.'
      signs: { velocissimo: aggettivo }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: 'Questa torta è ottima.

        Che cosa vuol dire «ottima»?'
      look: [ottima]
      options: [più buona, buonissima, grandissima]
      answer: buonissima
      hint: plain-form
      wrongHints: { più buona: compares, grandissima: other-adjective }
      clue: «Ottima» viene da «buona». Qui confronto due torte?
      clueMarks: [ottima]
      explanation: '«Ottima» vuol dire buonissima: è un superlativo assoluto di «buona».'
      signs: { ottima: aggettivo }
    - id: 302
      type: sort
      instruction: sort-words
      prompt: Comparativo o superlativo assoluto?
      groups: [Comparativo, Superlativo]
      options: [ottimo, pessimo, peggiore, migliore]
      answer: [migliore, peggiore]
      hint: each-word
      clue: «Migliore» vuol dire «più buono». E «ottimo»?
      clueMarks: [migliore, ottimo]
      explanation: '«Migliore» e «peggiore» fanno un confronto. «Ottimo» e «pessimo» sono superlativi.'
      signs: { migliore: aggettivo, ottimo: aggettivo }
    - id: 303
      type: gapDrag
      instruction: gap-word
      prompt: Il pane fresco è ___ di quello secco.
      options: [ottimo, migliore]
      answer: migliore
      hint: each-option
      wrongHints: { ottimo: no-comparison }
      clue: Qui serve «più buono». Come lo dici in una parola?
      clueMarks: [di quello secco]
      explanation: Si confrontano due tipi di pane. Serve il comparativo «migliore», cioè più buono.
      signs: { migliore: aggettivo }
    - id: 304
      type: choice
      instruction: choose-word
      prompt: Quale parola vuol dire «cattivissimo»?
      look: [cattivissimo]
      options: [peggiore, pessimo, minimo]
      answer: pessimo
      hint: each-option
      wrongHints: { peggiore: compares, minimo: other-adjective }
      clue: «Cattivissimo» non fa confronti. «Peggiore» li fa?
      clueMarks: [cattiv<issimo>]
      explanation: '«Pessimo» vuol dire cattivissimo: è un superlativo assoluto di «cattivo».'
      signs: { pessimo: aggettivo }
    - id: 305
      type: choice
      instruction: choose-word
      prompt: '«Maggiore» è il comparativo di quale aggettivo?'
      look: [Maggiore]
      options: [buono, grande, piccolo, cattivo]
      answer: grande
      hint: brother
      wrongHints: { buono: other-comparative, piccolo: other-comparative, cattivo: other-comparative }
      clue: "Dieci è maggiore di due: com'è dieci, rispetto a due?"
      clueMarks: [Maggiore]
      explanation: '«Maggiore» vuol dire più grande: è un comparativo di «grande».'
      signs: { Maggiore: aggettivo }
    - id: 306
      type: gapDrag
      instruction: gap-word
      prompt: Il numero tre è ___ del numero otto.
      options: [minimo, maggiore, minore]
      answer: minore
      hint: each-option
      wrongHints: { minimo: no-comparison, maggiore: other-adjective }
      clue: 'Confronto due numeri: tre è più piccolo di otto.'
      clueMarks: [tre, otto]
      explanation: Tre è più piccolo di otto. Il comparativo «minore» vuol dire più piccolo.
      signs: { minore: aggettivo }
    - id: 307
      type: sort
      instruction: sort-words
      prompt: Viene da «grande» o da «piccolo»?
      look: [grande, piccolo]
      groups: [Da grande, Da piccolo]
      options: [massimo, maggiore, minimo, minore]
      answer: [maggiore, massimo]
      hint: each-word
      clue: 'La velocità massima, la velocità minima: qual è più alta?'
      clueMarks: [massimo, minimo]
      explanation: «Maggiore» vuol dire più grande, «massimo» grandissimo. Gli altri vengono da «piccolo».
      signs: { massimo: aggettivo, minimo: aggettivo }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: 'È la migliore pizza del paese.

        Qual è il grado?'
      options: [Superlativo assoluto, Superlativo relativo, Comparativo di maggioranza]
      answer: Superlativo relativo
      hint: compare-with
      wrongHints: { Superlativo assoluto: absolute, Comparativo di maggioranza: two-terms }
      clue: Dico «la più buona del paese». C'è un gruppo di pizze?
      clueMarks: [la, del paese]
      explanation: '«La migliore» vuol dire la più buona tra tutte le pizze: è un superlativo relativo.'
      signs: { la migliore: aggettivo }
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: 'Oggi il tempo è ___ di ieri: grandina!'
      options: [minore, pessimo, peggiore]
      answer: peggiore
      hint: each-option
      wrongHints: { pessimo: no-comparison, minore: other-adjective }
      clue: Con il sole dico «migliore di ieri». E se grandina?
      clueMarks: [di ieri, grandina]
      explanation: Si confronta il tempo di oggi con quello di ieri. Serve il comparativo «peggiore».
      signs: { peggiore: aggettivo }
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: 'Tra i due gemelli la differenza è minima.

        Che cosa vuol dire «minima»?'
      look: [minima]
      options: [grandissima, piccolissima, più piccola]
      answer: piccolissima
      hint: plain-form
      wrongHints: { più piccola: compares, grandissima: other-adjective }
      clue: La differenza quasi non si vede. La confronto con un'altra?
      clueMarks: [minima]
      explanation: «Minima» non fa confronti e vuol dire molto piccola, cioè piccolissima.
      signs: { minima: aggettivo }
    - id: 311
      type: sort
      instruction: sort-cards
      prompt: Il grado è comparativo o superlativo?
      groups: [Comparativo, Superlativo]
      options: [un pessimo odore, migliore del mio, un'ottima idea, la massima cura]
      answer: [migliore del mio]
      hint: second-term
      clue: «Pessimo» è «cattivissimo». Quale carta confronta due cose?
      clueMarks: [pessimo]
      explanation: "«Migliore del mio» confronta due cose. Nelle altre carte non c'è un confronto."
      signs: { migliore: aggettivo, pessimo: aggettivo }
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale parola vuol dire «più buono»?
      look: [più buono]
      options: [ottimo, migliore, maggiore]
      answer: migliore
      hint: each-option
      wrongHints: { ottimo: no-comparison, maggiore: other-adjective }
      clue: «Ottimo» vuol dire «molto buono». E le altre due parole?
      clueMarks: [più buono]
      explanation: '«Migliore» è il comparativo di «buono»: fa un confronto. «Ottimo» vuol dire buonissimo.'
      signs: { migliore: aggettivo }
