import type { Marks } from "./mark";

export const portuguese: Marks = {
  and: [/e/],
  but: [/mas|porém|embora|contudo|no entanto|entretanto|só que|até que/],
  while: [/enquanto|ao passo que|já(?= <[tpn])/],
  background: [/após|depois d[eoa]s?|apesar d[eoa]s?|antes d[eoa]s?|porque|em meio a/],
  asks: [
    /ou não|verdade (ou|sobre)|é verdade que|que se sabe|que sabemos|será que|(saiba|veja|entenda) se/,
  ],
  condition: [
    /(?<=^|[:;,.-] |só |mas |apenas )se|se(?= <[tpn]| não| houver| for| ele| clube| \S+[aei]r(em)? )/,
    /caso(?! d[eoa])|desde que|a menos que|a não ser|contanto|mediante|(?<=^|: )com (venda|saída)|assim que|só (quando|depois|após|com)|quando \S+[aei]r/,
    /condi[cç]\S*|depend\S*|sujeit[oa] a|(antes|primeiro) (precisa|tem de|tem que)/,
  ],
  opinion: [
    /opini[aã]o|opina|enquete|sondagem :|comentador|comentarista|colunista|analista/,
    /dev(ia|iam|eria|eriam)|(tem|têm|tinha) (de|que)|precisa\S*|aconselh\S*|conselhos?|recomend\S*|recado|sug(ere|estão)/,
    /(pede|pedem|apela|implora|cobra|defende) (\S+ ){0,3}(que|contratação|contratar)|acredit\S*|acha|acho|crê|convencid\S*/,
    /prevê|previsão|palpite|vidente|aposta que|imagin\S*|(reforço|contratação) (ideal|perfeit\S*|de sonho)|eu|simulaç\S*/,
  ],
  recollection: [
    /neste dia|(?<!mesmo )(dia|noite|verão|vez|ano) em que|(?<=^|: )quando|(re)?lembr\S*|record(a|am|ou|ar)|(?<=^|: )recorde|memória\S*/,
    /aniversário|efeméride|(há|faz|fez) (\S+ ){1,2}(anos?|décadas?)|anos (depois|atrás)|por onde anda|baú/,
    /história d[ae] (contratação|transferência|como)|túnel do tempo/,
  ],
  untrue: [
    /fals[oa]s?|boatos?|mentira|fake|brinca\S*|pegadinha|por (engano|lapso|erro)|hacke\S*|não (é verdade|procede)/,
    /desm[ei]nt\S*|neg(a|am|ou|ado)|supost[oa]s?|alegad[oa]s?/,
  ],
  unsettled: [
    /longe|distante|difícil|improvável|impossível|indefini\S*|incert\S*|dúvidas?|em risco|por fio|parad[oa]/,
    /impasse|entraves?|(trav|emperr|complic|esfri|congel|atras|bloque|esbarr)\S*|adi(a|ad[oa]|ou)|em (suspenso|espera)/,
    /ainda (não|sem)|faltam?(?! (apenas |só )?(assinar|assinatura|exames|oficializar|anúncio))|aguarda\S*|(à )?espera\S*/,
    /ot?p?timis\S*|esperança\S*|confia\S*|perto|à vista|rumor\S*|especul\S*|hipótese|preferência/,
  ],
  failure: [
    /fracass\S*|falh\S*|frustr\S*|(cai|caiu)|mel(a|ou)|colaps\S*|romp\S*|naufrag\S*|gorad\S*|por água abaixo/,
    /cancel\S*|anul\S*|abort\S*|suspen\S*|desf(az|ez|eit\S*)|recu(a|ou|o)|(volta|voltou) atrás|muda de ideias?/,
    /recus\S*|rejeit\S*|diz não|disse não|vet(a|ou|ad\S*)|descart\S*|desist\S*|reprov\S*|chumb\S*|perde (corrida|disputa)|(leva|toma) chapéu|fora do prazo|sem efeito/,
  ],
  past: [
    /quase(?! <money>| \d)|(esteve|estive|ficou|estava) (\S+ )?(perto|a passo|prestes)|por pouco|(podia|poderia) ter/,
    /(tinha|tinham|havia|teve|chegou a ter|chegou a) (\S+ )?(acertad\S*|assina\S*|fechad\S*|acordado|contratado)|(tinha|havia|teve) acordo|estava (acertad|fechad)\S*/,
    /(?<!(nascido|acaba|termina|expira|contrato) )em (19|20)\d\d|(verão|ano|época|temporada) passad[oa]/,
  ],
  hope: [
    /pod(e|em|erá|erão)|dev(e|em|erá|erão)|\S+[aei]riam?|ter(á|ão)|estará|possível|prov[aá]vel\S*|talvez|eventual/,
    /tent(a|am|ar|ativa)|busca\S*|procura\S*|sonh\S*|desej\S*|plane[ij]a\S*|projeta|admite|dispost\S*|teme\S*|tend(e|ência)/,
    /trabalha\S*|caminha\S*|costura\S*|alinha(va)?|corre|(por|para)(?= (\S+ ){0,3}(acordo|acerto))|ped(e|em)|exig\S*/,
  ],
  onlooker: [/lenda|ídolo|adeptos|torc(ida|edor\S*)|especialista/],
  negation: [/não|nem|sem|nunca|jamais|nada|ninguém|nenhum\S*/],
  infinitive: [/para que|(chegar|alcançar|fechar|conseguir)/],
  speech: [/diz|disse|afirma|garante que|assegura que|insiste|promete|crava|certeza|avisa/],
  questionWord: [/quem|como|quanto|qual|onde|por que|porquê|e|mas/],
  plain: [
    /é|está|estão|foi|tem|têm|há|se|que|como|entre|até|por|pelos|nos|nas|das|após|este|esta|nesta|neste|mais|ser|tudo/,
    /já|agora|hoje|amanhã|finalmente|enfim|mesmo|também|\S+-feira|segunda|terça|quarta|quinta|sexta|sábado|domingo|semana|segundo/,
    /exclusivo|novo|nova|primeiro|terceiro|próxim[oa]s?|total|verbal|princípio|surpresa|fim|final/,
    /clube|clubes|time|equipa|veterano|contrato|anos?|épocas?|temporadas?|dois|duas|três|quatro|cinco|faz|fazer|realiza\S*/,
  ],
  dealNoun: [/acordo|acerto|exames( médicos)?/],
  reached: [
    /(há|chega(m|ou|ram)? a|t[eê]m|alcança\S*|fecha\S*|sela\S*|entra em|faz|realiza)(?= (princípio de )?(acordo|acerto|exames))/,
  ],
  renewal: [
    /renov\S*|prolong\S*|prorrog\S*|estend\S*|extensão|ampli\S*|blinda(r|m|gem)?|nov[oa] (contrato|vínculo|ligação)/,
    /mais (\S+ )?(anos?|épocas?|temporadas?)|continu(a|ar|ará) n[oa]|continuidade|perman[eê]\S*|segue n[oa]/,
    /fica(r|rá)? (n[oa]|até)|contrato profissional|primeiro contrato|aumento|(revisão|melhoria|reajuste|redução) (salarial|de contrato)/,
  ],
  business: [
    /patroc\S*|direitos (de (tv|transmissão|imagem)|televisivos)|naming|parceri\S*|protocolo|fornecedor\S*/,
    /investidor\S*|ações|saf|embaixador|garoto-propaganda|agência|marca (d?esportiva|de \S+)|chuteiras?|dívidas?/,
    /estádio|centro de treinos?|(mandar|jogar|disputar) (\S+ ){0,2}(jogos|partidas)|casa emprestada|alug\S*|obras|gramado|relvado/,
    /à experiência|período de testes?|amistosos?|amigável|digressão|ingressos|bilhetes|documentário|autógrafos|justiça|nike|adidas|puma/,
    /(junta-se|volta|regressa|retorna|chega) (ao|aos|à|a) (treinos?|grupo|estágio|trabalhos?|convocados|relvados|gramados)/,
  ],
  job: [
    /treinador(es)?|(equipa |comissão |coordenador |diretor )?técnic[oa]|selecionador|adjunto|auxiliar|preparador/,
    /diretor(-\S+| d?esportivo| executivo| de \S+)?|presidente|dirigente|executivo|gerente|coordenador|ceo/,
    /olheiro|analista|chefe d[eo] \S+|fisio\S*|treinar|comandar?|comando|estrutura/,
  ],
  role: [/como|novo|próximo|para|será|é|nomeia|assume/],
  footballer: [/ex-(jogador|atacante|zagueiro|meia|goleiro)|(1[6-9]|2\d) anos|sub-\d\d/],
  newClub: [
    /contrat(a|ou|ado|ação|ações)|transfer\S*|empr[eé]st\S*|cedid\S*|refor[cç]\S*|cheg\S*|proveniente|oriundo|<money>/,
    /compr\S*|recrut\S*|definitivo|deix\S*|rum\S*|regress\S*|volta|apresent\S*|ex|ex-\S+|troc\S*|vend\S*|custo zero|novo/,
  ],
  beforeBystander: [
    /(substitu|sucess|suced|alternativa|herdeir|concorr)\S*( (d[eo]|a|para))?|render|novo|como|junta-se a/,
    /(irmão|filho|pai|primo|sobrinho|amigo|companheiro|colega|mentor|rival|vaga|lugar|posição) d[eo]|em vez de|além de|(?<=^|: )(após|depois de)/,
  ],
  afterBystander: [/já tem (substituto|sucessor)/],
};
