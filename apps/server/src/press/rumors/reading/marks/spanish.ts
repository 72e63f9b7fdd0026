import type { Marks } from "./mark";

export const spanish: Marks = {
  and: [/y|e|además/],
  but: [/pero|aunque|sin embargo|no obstante|sino|hasta que/],
  while: [/mientras( que| tanto)?|en tanto/],
  background: [/tras|después del?|pese a|a pesar del?|antes del?|luego del?|porque/],
  asks: [
    /o no|verdad (o|sobre|del?)|qué hay de cierto|qué se sabe|que se sabe|incógnita|pregunta(n|do)? si/,
  ],
  condition: [
    /si|siempre (que|y cuando)|a menos que|salvo( que)?|a no ser|con tal de|en caso de|en cuanto/,
    /condici[oó]n\S*|depend\S*|supeditad\S*|sujet[oa] a|(solo|sólo) (cuando|tras|con)|cuando \S+(a|e|an|en)/,
    /antes (debe|tiene que|hay que)|primero (debe|tiene que|hay que)/,
  ],
  opinion: [
    /opini[oó]n|opina\S*|encuesta|tertuliano|comentarista|analista/,
    /deber[ií]a\S*|deben?|(tiene|tienen|tendría|hay) que|aconsej\S*|consejo|recomiend\S*|recomend\S*|recado/,
    /(pide|piden|anima|insta|ruega|suplica|reclama) (\S+ ){0,3}(que|fichar|fichaje)|cree(n)?|creo|convencid\S*/,
    /predi(ce|cción)|pronostic\S*|vidente|vaticin\S*|augur\S*|apuesta (a )?que|sugier\S*|insinú\S*|imagin\S*/,
    /(fichaje|refuerzo) (ideal|perfecto|soñado)|yo|ojalá|simulaci\S*|inteligencia artificial/,
  ],
  recollection: [
    /tal día como hoy|(día|noche|verano|vez|año) (en )?que|(?<=^|: )cuando|recuerd\S*|record(ó|ar|amos)|rememor\S*/,
    /aniversario|efeméride\S*|se cumplen?|hace (\S+ ){1,2}(años?|décadas?|temporadas|veranos)|años después|(?<=^\S+ )años del?/,
    /qué fue de|(intra)?historia del? (fichaje|cómo|traspaso)|aquel(la)?|hemeroteca/,
  ],
  untrue: [
    /fals[oa]s?|bulo|mentira|fake|broma|inocentada|por error|hacke\S*|no es (cierto|verdad)|invent\S*/,
    /desm[ie]+nt\S*|nieg\S*|neg(ó|ado|aron)|supuest[oa]s?|presunt[oa]s?/,
  ],
  unsettled: [
    /lej(os|ano|ana)|difícil|improbable|imposible|en aire|dudas?|peligr\S*|en vilo|en pausa|parad[oa]|paraliz\S*/,
    /(estanc|atasc|enquist|complic|enfr[ií]|retras|congel|bloque|alej|tambale|resist)\S*|fren(a|an|ó|ado|azo)/,
    /(aún|todavía|sigue|siguen) (no|sin)|faltan?(?! de| por (firmar|anunciar))|espera(n|ndo)?|pendiente(?! de (\S+ )?(revisión|reconocimiento|firma))/,
    /optimis\S*|esperanza\S*|conf[ií](a|an|anza)|cerca(no)?|encaminad\S*|a vista|rumor\S*|opciones|tanteo/,
  ],
  failure: [
    /fracas\S*|frustr\S*|fallid\S*|(se )?(cae|cayó|caído)|romp\S*|rot[oa]s?|ruptura|trunc\S*|tuerce|naufrag\S*/,
    /cancel\S*|anul\S*|abort\S*|suspend\S*|marcha atrás|(echa|echó|vuelve) atrás|arrepient\S*|por aires|al traste/,
    /rechaz\S*|dice no|dijo no|plant(a|ón)|calabazas|veta|vetó|portazo|descart\S*|renunci\S*|desist\S*|se retira/,
    /no (supera|pasa|logra|consigue)\S*|se queda sin|se esfuma|fuera de plazo|adiós al (acuerdo|fichaje)|cambia de (idea|opinión)/,
  ],
  past: [
    /casi(?! <money>| \d)|(estuvo|estuvieron|estuve|estaba) (a|muy|cerca)|pud(o|e|ieron)|ib(a|an) a|rozó/,
    /(había|habían|tenía|tenían|tuvo|hubo|llegó a) (\S+ )?(acuerdo|firma\S*|ficha\S*|cerra\S*|ata\S*|pacta\S*)/,
    /(?<!(nacido|acaba|termina|expira|finaliza|contrato) )en (verano de )?(19|20)\d\d/,
    /(verano|año|temporada|invierno) pasad[oa]|pasad[oa] (verano|año|temporada|invierno)|en día/,
  ],
  hope: [
    /pued(e|en)|pod(rá|rán)|\S+[aeid]rían?|posibles?|probable\S*|quiz[aá]s?|tal vez|hipotétic\S*|eventual/,
    /intent\S*|trata de|busca\S*|aspira\S*|dese\S*|prev(é|én|isto)|planea\S*|necesit\S*|dispuest\S*|teme\S*/,
    /trabaja\S*|camino del?|hacia|para(?= (\S+ ){0,3}acuerdo)|urge|prisa|cuenta con|pide\S*|exig\S*/,
  ],
  onlooker: [/leyenda|mito|afición|aficionados|hinchas|experto/],
  negation: [/no|ni|sin|nunca|jamás|tampoco|nada|nadie|ning[uú]n\S*|cero/],
  infinitive: [/para que|(llegar|alcanzar|lograr|cerrar|conseguir)/],
  speech: [/dice|dijo|asegura|afirma|insiste|promete|tiene claro|segur[oa]|sentencia|avisa/],
  questionWord: [/qué|quién|cómo|cuánto|cuál|dónde|por qué|y|pero/],
  plain: [
    /es|está|están|ha|han|hay|se|le|que|como|entre|hasta|desde|sobre|tras|este|esta|ante|más|sólo|solo/,
    /ya|ahora|hoy|mañana|finalmente|por fin|también|lunes|martes|miércoles|jueves|viernes|sábado|domingo|semana|verano|según/,
    /bombazo|exclusiva|última hora|nuevo|primer|segundo|tercer|próxim[oa]s?|total|verbal|principio|sorpresa|casi/,
    /club|clubes|equipo|filial|joven|veterano|contrato|años?|temporadas?|dos|tres|cuatro|cinco|llegada|pasa|pasar|pasará|supera|firma/,
  ],
  dealNoun: [/(principio de )?acuerdo|pacto|(revisión|reconocimiento|pruebas?)( médic\S*)?/],
  reached: [
    /(hay|alcanzan?|alcanzado|llegan? a|llegado a|logran?|tienen?|sellan?|cierran?|pasa|supera)(?= (principio|acuerdo|revisión|reconocimiento))/,
  ],
  renewal: [
    /renu?[eo]v\S*|ampl[ií]\S*|prolong\S*|prorrog\S*|prórroga|exti?end\S*|extensión|blind(a|an|ar|aje|ó)/,
    /nuevo (contrato|vínculo)|(años?|temporadas?|campañas?|cursos?) más|otr[oa]s? (\S+ )?(años?|temporadas?)/,
    /continu(idad|ará|ar|a)|continúa|seguirá|sigue en|seguir (en|ligado|vinculado)|se qued(a|ará)(?! (sin|con))/,
    /mejora (de contrato|salarial)|primer contrato|(rebaja|subida) (salarial|de sueldo)/,
  ],
  business: [
    /patroc\S*|sponsor|derechos (de (tv|televisión|imagen|emisión)|televisivos|audiovisuales)|naming|colaboración/,
    /convenio|alianza|inversor\S*|accion(es|istas?)|embajador|imagen de|agencia|marca (deportiva|de \S+)|botas/,
    /estadio|ciudad deportiva|(jugar|disputar)\S* (\S+ ){0,2}(partidos?|como local|de local)|alquil\S*|obras/,
    /a prueba|amistosos?|gira|entradas|documental|autógrafos|hacienda|fiscalía|nike|adidas|puma|spotify/,
    /(incorpora|une|vuelve|regresa|llega) al? (entrenamientos?|grupo|concentración|pretemporada|trabajo|convocatoria)/,
  ],
  job: [
    /entrenador(es)?|(cuerpo |secretario |director )?técnico|seleccionador|dt|míster|banquillo|preparador|ayudante/,
    /director( deportivo| general| de \S+)?|dirección deportiva|secretaría técnica|presidente|directivo|ejecutivo|mánager/,
    /ojeador|analista|jefe de \S+|fisio\S*|entrenar|dirigir\S*/,
  ],
  role: [/como|nuevo|próximo|para|será|es|nombra\S*/],
  footballer: [/exjugador|canterano|juvenil|filial/],
  newClub: [
    /fich\S*|traspas\S*|cesión|cedid\S*|préstamo|refuer\S*|incorpor\S*|lleg\S*|procedente|<money>|compra\S*/,
    /contrat(a|ó|ación)|nuevo (jugador|futbolista)|ya es (jugador|del?)|en propiedad|deja|vuelve|regres\S*|presenta\S*/,
  ],
  beforeBystander: [
    /(sustitu|recambio|reemplaz|suces|relevo|alternativa|hereder|suplir)\S*( (del?|al?|para))?|nuevo|como|junto a|(?<=^|: )tras/,
    /(hermano|hijo|padre|primo|sobrino|amigo|compañero|verdugo|descubridor|mentor) del?|en (lugar|vez) de/,
  ],
  afterBystander: [/ya tiene (sustituto|recambio|relevo)/],
};
