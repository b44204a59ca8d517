// Alternatives for case-insensitive patterns. Add a language by extending each list.

export const QUESTION_WORDS =
  'question|q|pregunta|pergunta|questão|frage|domanda|вопрос|السؤال|प्रश्न';

export const ANSWER_WORDS =
  '(?:the )?(?:correct |right )?(?:answers?|ans)|correct(?: options?)?|key|' +
  'respuesta(?: correcta)?|resposta|(?:bonne )?réponse|antwort|risposta|' +
  '(?:правильный )?ответ|απάντηση|الإجابة|الجواب|תשובה|उत्तर|(?:正确)?答案|正解|정답';

export const ANSWER_KEY_WORDS =
  "answer (?:key|sheet|section)|(?:correct |quiz )?answers|(?:teacher['’]?s? )?key|solutions|" +
  'mark scheme|respuestas|respostas|gabarito|réponses|corrigé|lösungen|antworten|' +
  'risposte|ответы|απαντήσεις|الإجابات|תשובות|(?:参考)?答案';

export const EXPLANATION_WORDS =
  'explanation|rationale|explicación|explicação|explication|erklärung|пояснение|解析';

export const POINT_WORDS =
  'points?|pts?\\.?|marks?|puntos?|pontos?|punkte?|punti|балл(?:а|ов)?|درجات|درجة|अंक|分|点|점';

export const SECTION_WORDS =
  'part|section|round|parte|sección|partie|teil|часть|раздел';

export const TRUE_FALSE_PAIRS = [
  ['True', 'False'],
  ['Verdadero', 'Falso'],
  ['Verdadeiro', 'Falso'],
  ['Vrai', 'Faux'],
  ['Richtig', 'Falsch'],
  ['Vero', 'Falso'],
  ['Верно', 'Неверно'],
] as const;

/** The labels of options, in order. "i" is also the ninth Latin label. */
export const OPTION_ALPHABETS = [
  [...'abcdefghijklmnop'],
  ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'],
  [...'абвгдежз'],
  [...'αβγδεζηθ'],
  [...'أبجدهوزح'],
  [...'אבגדהוזח'],
  [...'कखगघङ'],
  [...'กขคงจ'],
  [...'アイウエオ'],
  [...'가나다라마'],
  [...'①②③④⑤⑥⑦⑧'],
];
